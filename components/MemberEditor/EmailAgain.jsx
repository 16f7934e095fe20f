import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { foldTyped } from '../../common/folding.js';
import { isSecretary } from '../../common/membership.js';
import { useMembers } from '../../hooks/members.js';
import { useWords } from '../../hooks/words.js';
import { Banner, TextField } from '../global/index.js';

const NAME = 'emailAgain';

/** A slip in the only secretariat account's address locks the club out, so it is typed twice. */
function EmailAgain({ member }) {
  const { t } = useWords();
  const { values, registerField, unregisterField, validateForm } =
    useFormikContext();
  const { data: roster = [] } = useMembers();
  const email = foldTyped(values.email ?? '');
  const isAtRisk =
    isSecretary(member) &&
    email !== member.email &&
    !roster.some(other => other.id !== member.id && isSecretary(other));

  useEffect(() => {
    const validate = (again = '') =>
      isAtRisk && foldTyped(again) !== email
        ? { code: 'handover.emailsDiffer' }
        : undefined;
    registerField(NAME, { validate });
    validateForm();
    return () => unregisterField(NAME);
  }, [isAtRisk, email, registerField, unregisterField, validateForm]);

  if (!isAtRisk) return null;
  return (
    <>
      <Banner icon="warning-outline" text={t('handover.onlyAccount')} />
      <TextField
        name={NAME}
        label={t('handover.emailAgain')}
        hint={t('handover.useHandover')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
      />
    </>
  );
}

export default EmailAgain;
