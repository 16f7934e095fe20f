import { useFormikContext } from 'formik';
import { check } from '../../common/schemas/check.js';
import { clubSettingsSchema, movesRates } from '../../common/schemas/club.js';
import { useConfirm } from '../../hooks/dialog.js';
import { useWords } from '../../hooks/words.js';
import { SubmitButton } from '../global/index.js';

/** Says first if the change will move rates that may already have been printed. */
function SaveSettings() {
  const { t } = useWords();
  const confirm = useConfirm();
  const { values, initialValues, submitForm } = useFormikContext();

  const save = async () => {
    const { value: settings } = check(clubSettingsSchema, values);
    const agreed =
      !(settings && movesRates(initialValues, settings)) ||
      (await confirm({
        title: t('club.ratesMove'),
        message: t('club.ratesMoveMessage'),
        action: t('club.changeRule'),
        look: 'solid',
      }));
    if (agreed) submitForm();
  };

  return <SubmitButton onPress={save} />;
}

export default SaveSettings;
