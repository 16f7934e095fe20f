import { DocumentFields } from '../components/Documents/index.js';
import {
  EditorScreen,
  Form,
  Panel,
  SubmitButton,
  Text,
} from '../components/global/index.js';
import { useDocument, useEditDocument } from '../hooks/documents.js';
import { useWords } from '../hooks/words.js';
import { documentFormSchema, documentToForm } from '../utils/documentForm.js';

function DocumentEditor({ route, navigation }) {
  const { id } = route.params;
  const { t } = useWords();
  const save = useEditDocument(id);

  return (
    <EditorScreen id={id} query={useDocument(id)} verb="documents.manage">
      {document => (
        <Form
          editing
          schema={documentFormSchema}
          initialValues={documentToForm(document)}
          mutation={save}
          onSaved={() => navigation.popTo('DocumentDetail', { id })}
        >
          <Panel padded>
            <Text>{t('documents.editHint')}</Text>
            <DocumentFields withNotice={document.audience === 'notice'} />
          </Panel>
          <SubmitButton />
        </Form>
      )}
    </EditorScreen>
  );
}

export default DocumentEditor;
