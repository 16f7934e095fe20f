import { useState } from 'react';
import { View } from 'react-native';
import { monthOf } from '../../common/periods.js';
import { isId } from '../../common/schemas/fields.js';
import { useToday } from '../../hooks/clubTime.js';
import { useEvent, useEvents } from '../../hooks/events.js';
import { useChairOf, useCanClubWide } from '../../hooks/rights.js';
import { useWords } from '../../hooks/words.js';
import { MonthTitle } from '../Calendar/index.js';
import { Choices, Loaded, Text } from '../global/index.js';

/** Picks, a month at a time, one of the events that the member has this `verb` for. */
function EventChoice({ verb, value, disabled, onChange }) {
  const { t, format } = useWords();
  const today = useToday();
  const clubWide = useCanClubWide(verb);
  const chairOf = useChairOf();
  const [firstId] = useState(isId(value) ? value : undefined);
  const { data: first } = useEvent(firstId);
  const [turnedTo, turn] = useState(null);
  const month = turnedTo ?? monthOf(first?.startsAt ?? today);
  const query = useEvents(month);

  function draw(events) {
    const options = events
      .filter(({ committeeId }) => clubWide || chairOf.includes(committeeId))
      .map(({ id, title, number, startsAt }) => ({
        value: id,
        label: `${format.day(startsAt)}  ${format.eventName({ title, number })}`,
      }));
    return options.length > 0 ? (
      <Choices
        stacked
        label={t('audience.whichEvent')}
        options={options}
        value={value}
        disabled={disabled}
        onChange={onChange}
      />
    ) : (
      <Text color="muted">{t('audience.noEvents')}</Text>
    );
  }

  return (
    <View className="overflow-hidden rounded-control bg-page">
      <MonthTitle month={month} onTurn={turn} />
      <View className="p-3">
        <Loaded query={query}>{draw}</Loaded>
      </View>
    </View>
  );
}

export default EventChoice;
