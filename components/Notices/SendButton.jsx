import { useFormikContext } from 'formik';
import { useConfirm } from '../../hooks/dialog.js';
import { useWords } from '../../hooks/words.js';
import { SubmitButton } from '../global/index.js';

/** Asks before the whole club is told. A form with problems only shows them. */
function SendButton() {
  const { t } = useWords();
  const { validateForm, submitForm } = useFormikContext();
  const confirm = useConfirm();

  const send = async () => {
    const hasProblems = Object.keys(await validateForm()).length > 0;
    const question = {
      title: t('notices.sendQuestion'),
      message: t('notices.sendMessage'),
      action: t('notices.sendConfirm'),
      look: 'solid',
    };
    if (hasProblems || (await confirm(question))) submitForm();
  };

  return <SubmitButton icon="send" label={t('notices.send')} onPress={send} />;
}

export default SendButton;
