import { View } from 'react-native';
import { useMe } from '../../hooks/account.js';
import { useWide } from '../../hooks/layout.js';
import { useWords } from '../../hooks/words.js';
import { briefTime } from '../../utils/tally.js';
import { Tappable, Text } from '../global/index.js';
import AnswerButtons from './AnswerButtons.jsx';

/** Someone who may ring. The row is as tall before a tap as after it. */
function CallerRow({ eventId, entry, today, onPress }) {
  const { t, format } = useWords();
  const wide = useWide();
  const me = useMe();
  const { name, phone, assumption } = entry;
  const { via, guests, comment, answeredAt, late, enteredBy } = entry;

  function howAnswered() {
    if (!via) return t('tally.noReply');
    if (!enteredBy) return t(late ? 'tally.late' : `tally.via.${via}`);
    return t(late ? 'desk.lateBy' : 'desk.notedBy', {
      time: briefTime(format, answeredAt, today),
      who: t(enteredBy.id === me.id ? 'desk.you' : 'desk.other', enteredBy),
    });
  }
  const notes = [
    entry.detailsMissing && t('questions.missing'),
    howAnswered(),
    assumption ? t(`tally.assumption.${assumption}`) : phone,
    guests > 0 && t('meals.parts.guests', { count: guests }),
    comment && t('tally.quote', { comment }),
  ];

  return (
    <View
      className={`flex-row flex-wrap items-center border-b border-page pr-3 ${wide ? '' : 'py-1'}`}
    >
      <Tappable
        role="button"
        onPress={onPress}
        className="min-h-[4.25rem] shrink grow basis-half justify-center pl-4 pr-2 active:opacity-60"
      >
        <Text bold>{name}</Text>
        <Text size="caption" color="muted" numberOfLines={2}>
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </Tappable>
      <View className="ml-auto max-w-full">
        <AnswerButtons eventId={eventId} entry={entry} />
      </View>
    </View>
  );
}

export default CallerRow;
