import { UploadFields } from '../components/Documents/index.js';
import { Form, Screen, SubmitButton } from '../components/global/index.js';
import { useStartingAudience } from '../hooks/audience.js';
import { useUploadDocument } from '../hooks/documents.js';
import { useWords } from '../hooks/words.js';
import { blankDocument, uploadFormSchema } from '../utils/documentForm.js';

function DocumentUpload({ navigation }) {
  const place = useStartingAudience('documents.manage');
  const { t } = useWords();
  const upload = useUploadDocument();

  return (
    <Screen>
      <Form
        schema={uploadFormSchema}
        initialValues={blankDocument(place)}
        mutation={upload}
        onSaved={({ eventId }) =>
          eventId
            ? navigation.popTo('EventDetail', { id: eventId })
            : navigation.popTo('Documents')
        }
      >
        <UploadFields />
        <SubmitButton
          icon="cloud-upload-outline"
          label={t('documents.upload')}
        />
      </Form>
    </Screen>
  );
}

export default DocumentUpload;
