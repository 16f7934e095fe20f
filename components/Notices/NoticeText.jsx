import { useWords } from '../../hooks/words.js';
import { Hero, HeroLine, Panel, Text } from '../global/index.js';

function NoticeText({
  notice: { title, body, sentAt, senderName, correctedAt },
}) {
  const { t, format } = useWords();
  return (
    <>
      <Hero eyebrow={format.fullDay(sentAt)} title={title}>
        <HeroLine icon="person-outline">
          {t('notices.from', { name: senderName })}
        </HeroLine>
        {correctedAt && (
          <HeroLine icon="create-outline">
            {t('notices.correctedAt', { time: format.dayTime(correctedAt) })}
          </HeroLine>
        )}
      </Hero>
      <Panel padded>
        <Text selectable size="lead">
          {body}
        </Text>
      </Panel>
    </>
  );
}

export default NoticeText;
