import { useFormikContext } from 'formik';
import { useWords } from '../../hooks/words.js';
import Button from './Button.jsx';
import Problem from './Problem.jsx';

function SubmitButton({ label, ...props }) {
  const { t } = useWords();
  const { submitForm, isSubmitting, submitCount, isValid } = useFormikContext();
  return (
    <>
      {submitCount > 0 && !isValid && (
        <Problem text={t('general.checkMarked')} />
      )}
      <Button
        label={label ?? t('general.save')}
        busy={isSubmitting}
        onPress={submitForm}
        {...props}
      />
    </>
  );
}

export default SubmitButton;
