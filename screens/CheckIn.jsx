import { CheckInState, WhoseAccount } from '../components/CheckIn/index.js';
import { Button, Hero, HeroLine, Screen } from '../components/global/index.js';
import { useClub } from '../hooks/account.js';
import { useCheckIn } from '../hooks/checkIn.js';
import { useWords } from '../hooks/words.js';
import { isGone } from '../utils/failures.js';

function CheckIn({ route, navigation }) {
  const { t, format } = useWords();
  const club = useClub();
  const { query, confirm } = useCheckIn(route.params);

  if (isGone(query)) {
    return (
      <Screen>
        <CheckInState state="unknown" />
      </Screen>
    );
  }
  return (
    <Screen query={query}>
      {({ event, state, arrivedAt }) => (
        <>
          {event && (
            <Hero eyebrow={club.name} title={format.eventName(event)}>
              <HeroLine icon="calendar-outline">
                {format.dayTime(event.startsAt)}
              </HeroLine>
              {event.place && (
                <HeroLine icon="location-outline">{event.place}</HeroLine>
              )}
            </Hero>
          )}
          {state !== 'ready' && (
            <CheckInState
              state={state === 'arrived' && confirm.isSuccess ? 'done' : state}
              arrivedAt={arrivedAt}
            />
          )}
          <WhoseAccount>
            {state === 'ready' && (
              <Button
                look="attend"
                icon="checkmark-circle"
                label={t('checkIn.confirm')}
                busy={confirm.isPending}
                onPress={() => confirm.mutate()}
              />
            )}
          </WhoseAccount>
          {event && state !== 'ready' && (
            <Button
              label={t('checkIn.toEvent')}
              onPress={() =>
                navigation.replace('EventDetail', { id: event.id })
              }
            />
          )}
        </>
      )}
    </Screen>
  );
}

export default CheckIn;
