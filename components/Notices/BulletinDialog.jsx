import { useRoomy } from '../../hooks/layout.js';
import {
  useBulletinDraft,
  useRecipients,
  useSaveNotice,
} from '../../hooks/notices.js';
import { useWords } from '../../hooks/words.js';
import {
  bulletinFormSchema,
  correctionFormSchema,
} from '../../utils/noticeForm.js';
import {
  Banner,
  Column,
  Columns,
  DialogForm,
  Text,
  TextField,
  WorkProgress,
} from '../global/index.js';
import NoticeFiles from './NoticeFiles.jsx';

/** A notice that is ready to go. It says to whom, so sending asks nothing more. */
function BulletinDialog({ file, latest, linkFiles, onClose }) {
  const { t } = useWords();
  const draft = useBulletinDraft(file);
  const { count } = useRecipients(draft.to);
  const save = useSaveNotice();

  return (
    <DialogForm
      title={t('notices.bulletin.question')}
      wide={useRoomy()}
      schema={bulletinFormSchema}
      initialValues={{ ...draft, linkFiles }}
      correctable={correctionFormSchema}
      sends={() => true}
      mutation={save}
      submit={{ icon: 'send', label: t('notices.toClub.confirm') }}
      onClose={onClose}
    >
      <Text aria-live="polite" color="muted" className="-mt-2 min-h-6">
        {count !== undefined && t('notices.reaches', { count })}
      </Text>
      {save.isIdle && latest.some(({ title }) => title === draft.title) && (
        <Banner text={t('notices.bulletin.sentToday')} />
      )}
      <Columns>
        <Column>
          <TextField name="title" label={t('notices.title')} />
          <TextField name="body" label={t('notices.body')} multiline />
        </Column>
        <Column>
          <NoticeFiles />
        </Column>
      </Columns>
      <WorkProgress />
    </DialogForm>
  );
}

export default BulletinDialog;
