import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';
import { clockOf, dateOf } from '../../common/time.js';
import { timeOn } from '../../utils/clubClock.js';
import PickerSheet from './PickerSheet.jsx';

const HOUR_MS = 60 * 60_000;

const modes = {
  date: { partOf: dateOf, withPart: date => `${date}T12:00` },
  time: { partOf: clockOf, withPart: time => `2000-01-01T${time}` },
};

/**
 * The picker works in a fixed zone at the club's hour. There every wall-clock time exists
 * exactly once, and the day that it marks as today is the club's.
 */
function zoneOf({ offset }) {
  const signedHours = offset.slice(0, 3);
  const hours = Number(signedHours);
  return {
    // These names count westward.
    name: `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`,
    toDate: time => new Date(`${time}:00${signedHours}:00`),
    toTime: date => new Date(date.getTime() + hours * HOUR_MS).toISOString(),
  };
}

/** Picks a `YYYY-MM-DD` date or an `HH:mm` time with the OS's own picker. */
function DateInput({
  mode,
  value,
  shown,
  label,
  words,
  clock,
  disabled,
  onChange,
}) {
  const { t, language, dateStyle } = words;
  const [openedAt, setOpenedAt] = useState(null);
  const { partOf, withPart } = modes[mode];
  const zone = zoneOf(clock);
  const is24Hour = dateStyle !== 'us12';
  // iOS takes its clock from the locale.
  const english = mode === 'time' && is24Hour ? 'en-GB' : 'en-US';
  const pick = date => onChange(date ? partOf(zone.toTime(date)) : '');

  const open = () => {
    const start = zone.toDate(withPart(value || partOf(timeOn(clock))));
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setOpenedAt(start);
    // As a component, it would go back to its start whenever the form is drawn again.
    else
      DateTimePickerAndroid.open({
        mode,
        value: start,
        timeZoneName: zone.name,
        is24Hour,
        positiveButton: { label: t('general.picker.done') },
        negativeButton: { label: t('general.picker.cancel') },
        ...(value && { neutralButton: { label: t('general.picker.clear') } }),
        onValueChange: (_, date) => pick(date),
        onNeutralButtonPress: () => pick(null),
      });
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={open}
        className="min-h-14 grow justify-center rounded-control border border-edge bg-white px-4 active:opacity-60"
      >
        <Text className="font-sans text-body text-ink">{shown}</Text>
      </Pressable>
      {openedAt && (
        <PickerSheet
          t={t}
          title={label}
          mode={mode}
          start={openedAt}
          timeZoneName={zone.name}
          locale={language === 'en' ? english : language}
          canClear={Boolean(value)}
          onPick={pick}
          onClose={() => setOpenedAt(null)}
        />
      )}
    </>
  );
}

export default DateInput;
