import { useFormikContext } from 'formik';
import { limits } from '../../common/limits.js';
import { useKeepQuestion } from '../../hooks/notices.js';
import { useWords } from '../../hooks/words.js';
import { formatSize } from '../../utils/files.js';
import { ownFilesOf } from '../../utils/noticeForm.js';
import { CategoryField, FilesField } from '../Documents/index.js';
import LinkFilesField from './LinkFilesField.jsx';

function NoticeFiles({ notice }) {
  const { t } = useWords();
  const { values, initialValues } = useFormikContext();
  const askToKeep = useKeepQuestion();

  const beforeRemoving = async ({ id }) => {
    const file = notice?.attachments.find(attached => attached.id === id);
    if (!file) return {};
    const keep =
      ownFilesOf(notice).includes(file) &&
      (await askToKeep('takeOff', notice, [file]));
    if (keep === undefined) return undefined;
    return {
      ...(keep && { keepFileIds: [...values.keepFileIds, id] }),
      // Whatever replaces it is filed as it was, unless its sender has chosen otherwise.
      ...(values.category === initialValues.category && {
        category: file.category,
      }),
    };
  };

  return (
    <>
      <FilesField
        label={t('notices.attachments')}
        hint={t('notices.attachHint', {
          max: limits.attachments,
          size: formatSize(limits.uploadBytes),
        })}
        addLabel={t('notices.attach')}
        max={limits.attachments}
        beforeRemoving={beforeRemoving}
      />
      {values.files.some(file => !file.id) && (
        <CategoryField label={t('notices.fileUnder')} />
      )}
      {values.files.length > 0 && <LinkFilesField isSent={Boolean(notice)} />}
    </>
  );
}

export default NoticeFiles;
