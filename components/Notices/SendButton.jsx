import { useFormikContext } from 'formik';
import { useConfirm } from '../../hooks/dialog.js';
import { useRecipients } from '../../hooks/notices.js';
import { useWords } from '../../hooks/words.js';
import { SubmitButton } from '../global/index.js';

/** Asks before anyone is told. A form with problems only shows them. */
function SendButton({ notice }) {
  const { t } = useWords();
  const { values, validateForm, submitForm } = useFormikContext();
  const { audience, name, count } = useRecipients(values.to, notice);
  const confirm = useConfirm();

  const send = async () => {
    const hasProblems = Object.keys(await validateForm()).length > 0;
    const to = audience === 'club' ? 'toClub' : 'toSome';
    const question = {
      title: t(`notices.${to}.question`),
      message: [name, count !== undefined && t('notices.reaches', { count })]
        .filter(Boolean)
        .join('\n'),
      action: t(`notices.${to}.confirm`),
      look: 'solid',
    };
    if (hasProblems || (await confirm(question))) submitForm();
  };

  return <SubmitButton icon="send" label={t('notices.send')} onPress={send} />;
}

export default SendButton;
