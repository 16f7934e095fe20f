import { limits } from '../../common/limits.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { formatSize } from '../../utils/files.js';
import { CategoryField, FilesField } from '../Documents/index.js';
import { Panel, TextField, ToggleField } from '../global/index.js';

function NoticeFields({ correcting }) {
  const { t } = useWords();
  const { value: files } = useFormField('files');
  return (
    <Panel padded>
      <TextField name="title" label={t('notices.title')} />
      <TextField name="body" label={t('notices.body')} multiline rows={8} />
      <FilesField
        label={t('notices.attachments')}
        hint={t('notices.attachHint', {
          max: limits.attachments,
          size: formatSize(limits.uploadBytes),
        })}
        addLabel={t('notices.attach')}
        max={limits.attachments}
      />
      {files.some(file => !file.id) && (
        <CategoryField label={t('notices.fileUnder')} />
      )}
      {correcting && (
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
