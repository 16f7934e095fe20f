import { useEndFeed, useFeed, useIssueFeed } from '../../hooks/calendar.js';
import { useWords } from '../../hooks/words.js';
import { Button, ConfirmButton, Loaded, Panel, Text } from '../global/index.js';
import FeedAddress from './FeedAddress.jsx';

/** Turns the member's own calendar feed on and off. */
function CalendarFeed() {
  const { t } = useWords();
  const feed = useFeed();
  const issue = useIssueFeed();
  const end = useEndFeed();

  const whenOff = (
    <>
      <Text>{t('calendar.feed.about')}</Text>
      <Button
        look="outline"
        label={t('calendar.feed.turnOn')}
        busy={issue.isPending}
        onPress={() => issue.mutate()}
      />
    </>
  );
  const whenOn = (
    <>
      {issue.data ? (
        <FeedAddress url={issue.data.url} />
      ) : (
        <>
          <Text>{t('calendar.feed.isOn')}</Text>
          <ConfirmButton
            look="outline"
            label={t('calendar.feed.renew')}
            question={t('calendar.feed.renewQuestion')}
            message={t('calendar.feed.oldAddressEnds')}
            busy={issue.isPending}
            onConfirm={issue.mutate}
          />
        </>
      )}
      <ConfirmButton
        label={t('calendar.feed.turnOff')}
        question={t('calendar.feed.turnOffQuestion')}
        message={t('calendar.feed.oldAddressEnds')}
        busy={end.isPending}
        onConfirm={() => end.mutate(undefined, { onSuccess: issue.reset })}
      />
    </>
  );

  return (
    <Panel padded icon="calendar-outline" title={t('calendar.feed.title')}>
      <Loaded query={feed}>
        {({ active }) => (active || issue.data ? whenOn : whenOff)}
      </Loaded>
    </Panel>
  );
}

export default CalendarFeed;
