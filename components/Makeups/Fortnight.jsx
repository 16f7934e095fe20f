import { View } from 'react-native';
import { shiftDate, toDay } from '../../common/time.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { Checkable, Text } from '../global/index.js';

const weekUpTo = last =>
  Array.from({ length: 7 }, (_, i) => shiftDate(last, i - 6));

/** The form's `date` in one tap, if it is in the two weeks up to `lastDay`. */
function Fortnight({ lastDay }) {
  const { t, format } = useWords();
  const { value, setValue, locked } = useFormField('date');

  const drawDay = day => {
    const chosen = day === value;
    return (
      <Checkable
        key={day}
        role="radio"
        aria-label={format.day(day)}
        checked={chosen}
        disabled={locked}
        onPress={() => setValue(day)}
        className={`min-h-12 grow basis-[2.25rem] items-center justify-center rounded-control border active:opacity-70 ${chosen ? 'border-ink bg-ink' : 'border-edge bg-white'}`}
      >
        <Text size="tab" color={chosen ? 'mist' : 'muted'}>
          {format.weekday(day)}
        </Text>
        <Text bold color={chosen ? 'white' : 'ink'}>
          {toDay(day).getDate()}
        </Text>
      </Checkable>
    );
  };

  return (
    <View
      role="radiogroup"
      aria-label={t('attendance.card.recentDays')}
      className="gap-0.5"
    >
      {[shiftDate(lastDay, -7), lastDay].map(last => (
        <View key={last} className="flex-row flex-wrap gap-0.5">
          {weekUpTo(last).map(drawDay)}
        </View>
      ))}
    </View>
  );
}

export default Fortnight;
