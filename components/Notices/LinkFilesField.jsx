import { useFormikContext } from 'formik';
import { limits } from '../../common/limits.js';
import { useWords } from '../../hooks/words.js';
import { Banner, ToggleField } from '../global/index.js';

/** `isSent` says that mail has gone already, whose links no correction can add to. */
function LinkFilesField({ isSent }) {
  const { t } = useWords();
  const { values, initialValues } = useFormikContext();
  const needsNewLinks =
    values.linkFiles &&
    (!initialValues.linkFiles || values.files.some(file => !file.id));

  return (
    <>
      <ToggleField
        name="linkFiles"
        label={t('notices.linkFiles')}
        hint={t('notices.linkFilesHint', { days: limits.fileLinkDays })}
      />
      {isSent && needsNewLinks && !values.notifyAgain && (
        <Banner text={t('notices.linksNeedMail')} />
      )}
    </>
  );
}

export default LinkFilesField;
