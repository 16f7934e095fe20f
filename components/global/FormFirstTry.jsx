import { useFormikContext } from 'formik';
import { useFieldWording } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import Button from './Button.jsx';
import Field from './Field.jsx';
import Text from './Text.jsx';

/** An unanswered try did make or send the thing, but without the `unsaved` fields' changes. */
function FormFirstTry({ unsaved, sent, canCorrect, correct, accept }) {
  const { t } = useWords();
  const { values, initialValues } = useFormikContext();
  const wordingOf = useFieldWording();

  return (
    <>
      <Text>{t('forms.firstTryMessage')}</Text>
      {unsaved.map(name => {
        const { label, show } = wordingOf(name);
        return (
          <Field key={name} label={label}>
            <Text selectable>{show(values[name], initialValues[name])}</Text>
          </Field>
        );
      })}
      {canCorrect ? (
        <>
          {sent && <Text>{t('forms.quietCorrection')}</Text>}
          <Button label={t('forms.saveCorrection')} onPress={correct} />
        </>
      ) : (
        <>
          <Text>{t('forms.noCorrection')}</Text>
          <Button label={t('forms.seeSaved')} onPress={accept} />
        </>
      )}
    </>
  );
}

export default FormFirstTry;
