import { UploadProgress } from '../components/Documents/index.js';
import {
  EditorScreen,
  Form,
  SubmitButton,
} from '../components/global/index.js';
import { NoticeFields, SendButton } from '../components/Notices/index.js';
import { useNotice, useSaveNotice } from '../hooks/notices.js';
import { noticeFormSchema, noticeToForm } from '../utils/noticeForm.js';

function NoticeComposer({ route, navigation }) {
  const id = route.params?.id;
  const save = useSaveNotice(id);

  return (
    <EditorScreen id={id} query={useNotice(id)}>
      {notice => (
        <Form
          schema={noticeFormSchema}
          initialValues={noticeToForm(notice)}
          editing={Boolean(notice)}
          correctable={noticeFormSchema}
          mutation={save}
          onSaved={saved => navigation.popTo('NoticeDetail', { id: saved.id })}
        >
          {({ values }) => (
            <>
              <NoticeFields correcting={Boolean(notice)} />
              <UploadProgress progress={save.progress} />
              {notice && !values.notifyAgain ? (
                <SubmitButton />
              ) : (
                <SendButton />
              )}
            </>
          )}
        </Form>
      )}
    </EditorScreen>
  );
}

export default NoticeComposer;
