import {
  DocumentFields,
  UploadProgress,
} from '../components/Documents/index.js';
import { Form, Screen, SubmitButton } from '../components/global/index.js';
import { useUploadDocument } from '../hooks/documents.js';
import { useWords } from '../hooks/words.js';
import { blankDocument, documentFormSchema } from '../utils/documentForm.js';

function DocumentUpload({ route, navigation }) {
  const eventId = route.params?.eventId;
  const { t } = useWords();
  const upload = useUploadDocument();

  return (
    <Screen>
      <Form
        schema={documentFormSchema}
        initialValues={blankDocument(eventId)}
        mutation={upload}
        onSaved={() =>
          eventId
            ? navigation.popTo('EventDetail', { id: eventId })
            : navigation.popTo('Documents')
        }
      >
        <DocumentFields forEvent={Boolean(eventId)} />
        <UploadProgress progress={upload.progress} />
        <SubmitButton
          icon="cloud-upload-outline"
          label={t('documents.upload')}
        />
      </Form>
    </Screen>
  );
}

export default DocumentUpload;
