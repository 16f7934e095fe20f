import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { Deadline, Hero, Icon, Tappable, Text } from '../global/index.js';

/** A meeting's card, which opens the meeting. */
function MeetingHero({ event, eyebrow, badge, aside, children }) {
  const { format } = useWords();
  const navigation = useNavigation();

  return (
    <Hero
      eyebrow={eyebrow}
      badge={badge}
      aside={aside}
      title={format.dayTime(event.startsAt)}
    >
      {/* Reaches up over the date, so that a tap there opens the meeting too. */}
      <Tappable
        role="button"
        onPress={() => navigation.navigate('EventDetail', { id: event.id })}
        className="-mt-10 flex-row items-center gap-2 pt-10 active:opacity-60"
      >
        <Text color="mist" className="flex-1">
          {[format.eventName(event), event.place].filter(Boolean).join(' · ')}
        </Text>
        <Icon name="chevron-forward" color="mist" />
      </Tappable>
      <Deadline event={event} />
      {children}
    </Hero>
  );
}

export default MeetingHero;
