import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isDate } from '../../common/schemas/fields.js';
import { useFormField, useOptionalNote } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { platform } from '../../platform/current.js';
import { selectClock } from '../../redux/clubsSlice.js';
import Field from './Field.jsx';

const partsOf = { date: ['date'], time: ['time'], dateTime: ['date', 'time'] };

/** A club `date`, `time` or `dateTime`, such as `2027-01-12T12:30`. */
function DateField({ name, label, hint, mode = 'date', onChange }) {
  const words = useWords();
  const { t, format } = words;
  const clock = useSelector(selectClock);
  const wordPart = part =>
    isDate(part) ? format.fullDay(part) : part && format.clock(part);
  const { value, setValue, error, locked } = useFormField(name, {
    label,
    show: time => time?.split('T').map(wordPart).join(' '),
  });
  const note = useOptionalNote(name);
  const { DateInput } = platform;
  const parts = partsOf[mode];
  const texts = parts.map((_, i) => value?.split('T')[i] ?? '');

  const change = (changed, text) => {
    const next = texts.map((old, i) => (i === changed ? text : old));
    (onChange ?? setValue)(next.some(Boolean) ? next.join('T') : '');
  };

  return (
    <Field label={label} note={note} hint={hint} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {parts.map((part, i) => (
          <DateInput
            key={part}
            mode={part}
            words={words}
            clock={clock}
            label={
              (parts.length > 1 ? t(`general.${part}Of`, { label }) : label) +
              note
            }
            value={texts[i]}
            disabled={locked}
            shown={wordPart(texts[i]) || t('general.choose')}
            onChange={text => change(i, text)}
          />
        ))}
      </View>
    </Field>
  );
}

export default DateField;
