import {
  EditorScreen,
  Form,
  SubmitButton,
} from '../components/global/index.js';
import {
  NoticeFields,
  Recipients,
  SendButton,
} from '../components/Notices/index.js';
import { useStartingAudience } from '../hooks/audience.js';
import { useNotice, useSaveNotice } from '../hooks/notices.js';
import {
  blankNotice,
  correctionFormSchema,
  noticeFormSchema,
  noticeToForm,
} from '../utils/noticeForm.js';

function NoticeComposer({ route, navigation }) {
  const id = route.params?.id;
  const to = useStartingAudience('notices.manage');
  const save = useSaveNotice(id);
  const sends = ({ notifyAgain }) => !id || notifyAgain;

  return (
    <EditorScreen id={id} query={useNotice(id)} verb="notices.manage">
      {notice => (
        <Form
          schema={notice ? correctionFormSchema : noticeFormSchema}
          initialValues={notice ? noticeToForm(notice) : blankNotice(to)}
          editing={Boolean(notice)}
          correctable={correctionFormSchema}
          sends={sends}
          mutation={save}
          onSaved={saved => navigation.popTo('NoticeDetail', { id: saved.id })}
        >
          {({ values }) => (
            <>
              <Recipients notice={notice} />
              <NoticeFields notice={notice} />
              {sends(values) ? (
                <SendButton notice={notice} />
              ) : (
                <SubmitButton />
              )}
            </>
          )}
        </Form>
      )}
    </EditorScreen>
  );
}

export default NoticeComposer;
