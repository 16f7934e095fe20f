import { useCopy, useOpenLink } from '../../hooks/links.js';
import { useWords } from '../../hooks/words.js';
import { Button, Text } from '../global/index.js';

function FeedAddress({ url }) {
  const { t } = useWords();
  const open = useOpenLink('calendar.feed.noApp');
  const copy = useCopy('calendar.feed.copied');

  return (
    <>
      <Text>{t('calendar.feed.howTo')}</Text>
      <Text selectable size="caption" className="rounded-control bg-page p-3">
        {url}
      </Text>
      <Button
        icon="calendar-outline"
        label={t('calendar.feed.subscribe')}
        onPress={() => open(url.replace(/^https?/, 'webcal'))}
      />
      <Button
        look="outline"
        icon="copy-outline"
        label={t('calendar.feed.copy')}
        onPress={() => copy(url)}
      />
    </>
  );
}

export default FeedAddress;
