import { useNavigation } from '@react-navigation/native';
import { useReply } from '../../hooks/replies.js';
import { useWords } from '../../hooks/words.js';
import {
  Hero,
  Icon,
  ReplyButtons,
  ReplyPill,
  Tappable,
  Text,
} from '../global/index.js';

function NextMeeting({ event }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const reply = useReply(event);

  return (
    <Hero
      eyebrow={t('home.nextMeeting')}
      badge={<ReplyPill event={event} />}
      title={format.dayTime(event.startsAt)}
    >
      {/* Reaches up over the date, so that a tap there opens the meeting too. */}
      <Tappable
        role="button"
        onPress={() => navigation.navigate('EventDetail', { id: event.id })}
        className="-mt-10 flex-row items-center gap-2 pt-10 active:opacity-60"
      >
        <Text color="mist" className="flex-1">
          {[event.title, event.place].filter(Boolean).join(' · ')}
        </Text>
        <Icon name="chevron-forward" color="mist" />
      </Tappable>
      <ReplyButtons event={event} reply={reply} />
    </Hero>
  );
}

export default NextMeeting;
