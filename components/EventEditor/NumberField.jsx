import { useFormikContext } from 'formik';
import { useNextNumber } from '../../hooks/planning.js';
import { useWords } from '../../hooks/words.js';
import { TextField } from '../global/index.js';

/** Until it is typed in, a new event's shows the number that follows at `startsAt`. */
function NumberField({ label, hint, startsAt }) {
  const { t, format } = useWords();
  const { values, setValues } = useFormikContext();
  const { number = values.number, last } = useNextNumber(
    values.takesNextNumber && { ...values, startsAt },
  );
  const follows =
    last &&
    t('numbering.follows', { ...last, day: format.date(last.startsAt) });

  return (
    <TextField
      name="number"
      label={label}
      hint={follows || hint}
      inputMode="numeric"
      value={String(number ?? '')}
      onChangeText={typed =>
        setValues({ ...values, number: typed, takesNextNumber: false })
      }
    />
  );
}

export default NumberField;
