import { View } from 'react-native';
import { useRoomy } from '../../hooks/layout.js';
import { useWords } from '../../hooks/words.js';
import { DoorButton, DoorListButton } from '../Door/index.js';
import { MealCount, MealsButton } from '../Meals/index.js';
import MeetingHero from './MeetingHero.jsx';

/** The meeting that the secretariat is preparing or holding. */
function DeskHero({ event }) {
  const { t } = useWords();
  const roomy = useRoomy();
  return (
    <MeetingHero
      event={event}
      eyebrow={t(event.isToday ? 'desk.today' : 'home.nextMeeting')}
      aside={
        <>
          <View
            className={`border-slate ${roomy ? 'flex-1 border-l pl-5' : 'my-1 border-t pt-2'}`}
          >
            <MealCount onDark event={event} />
          </View>
          <View className="gap-2">
            {event.isToday && <DoorButton look="amber" eventId={event.id} />}
            <MealsButton look="onDark" event={event} />
            {roomy && <DoorListButton look="onDark" eventId={event.id} />}
          </View>
        </>
      }
    />
  );
}

export default DeskHero;
