import { useWords } from '../../hooks/words.js';
import { Panel, TextField, ToggleField } from '../global/index.js';
import NoticeFiles from './NoticeFiles.jsx';

function NoticeFields({ notice }) {
  const { t } = useWords();
  return (
    <Panel padded>
      <TextField name="title" label={t('notices.title')} />
      <TextField name="body" label={t('notices.body')} multiline rows={8} />
      <NoticeFiles notice={notice} />
      {notice && (
        <ToggleField
          name="notifyAgain"
          label={t('notices.notifyAgain')}
          hint={t('notices.notifyAgainHint')}
        />
      )}
    </Panel>
  );
}

export default NoticeFields;
