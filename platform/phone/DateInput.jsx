import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { clockOf, dateOf } from '../../common/time.js';

// The picker works in UTC, where every wall-clock time exists exactly once.
const modes = {
  date: { toInstant: date => `${date}T12:00:00Z`, read: dateOf, ios: 'inline' },
  time: {
    toInstant: time => `2000-01-01T${time}:00Z`,
    read: clockOf,
    ios: 'spinner',
  },
};

/** Picks a `YYYY-MM-DD` date or an `HH:mm` time with the OS's own picker. */
function DateInput({
  mode,
  value,
  shown,
  label,
  language,
  twelveHour,
  disabled,
  onChange,
}) {
  const [open, setOpen] = useState(false);
  const { toInstant, read, ios } = modes[mode];
  const isDialog = Platform.OS === 'android';
  const english = mode === 'time' && !twelveHour ? 'en-GB' : 'en-US';

  const choose = (_, picked) => {
    if (isDialog || mode === 'date') setOpen(false);
    onChange(read(picked.toISOString()));
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => setOpen(!open)}
        className="min-h-14 grow justify-center rounded-control border border-edge bg-white px-4 active:opacity-60"
      >
        <Text className="font-sans text-body text-ink">{shown}</Text>
      </Pressable>
      {open && !disabled && (
        <DateTimePicker
          mode={mode}
          value={value ? new Date(toInstant(value)) : new Date()}
          timeZoneName="UTC"
          display={isDialog ? 'default' : ios}
          // iOS takes its clock from the locale.
          locale={language === 'en' ? english : language}
          is24Hour={!twelveHour}
          onValueChange={choose}
          onDismiss={() => setOpen(false)}
          style={{ width: '100%' }}
        />
      )}
    </>
  );
}

export default DateInput;
