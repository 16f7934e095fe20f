import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { DoorButton } from '../Door/index.js';
import { MealCount, MealsButton } from '../Meals/index.js';
import MeetingHero from './MeetingHero.jsx';

function DeskHero({ event }) {
  const { t } = useWords();
  return (
    <MeetingHero
      event={event}
      eyebrow={t(event.isToday ? 'desk.today' : 'home.nextMeeting')}
    >
      <View className="my-1 border-t border-slate pt-2">
        <MealCount onDark event={event} />
      </View>
      {event.isToday && <DoorButton look="amber" eventId={event.id} />}
      <MealsButton look="onDark" event={event} />
    </MeetingHero>
  );
}

export default DeskHero;
