import { describeAudience } from '../../common/audienceWords.js';
import { useWords } from '../../hooks/words.js';
import { Hero, HeroLine, Panel } from '../global/index.js';
import LinkedText from '../global/LinkedText.jsx';

function NoticeText({ notice }) {
  const { title, body, sentAt, senderName, correctedAt, audience } = notice;
  const words = useWords();
  const { t, format } = words;
  return (
    <>
      <Hero eyebrow={format.fullDay(sentAt)} title={title}>
        {senderName && (
          <HeroLine icon="person-outline">
            {t('notices.from', { name: senderName })}
          </HeroLine>
        )}
        {audience !== 'club' && (
          <HeroLine icon="people-outline">
            {t('notices.to', {
              name: describeAudience(words, 'notices', notice),
            })}
          </HeroLine>
        )}
        {correctedAt && (
          <HeroLine icon="create-outline">
            {t('notices.correctedAt', { time: format.dayTime(correctedAt) })}
          </HeroLine>
        )}
      </Hero>
      <Panel padded>
        <LinkedText size="lead" text={body} />
      </Panel>
    </>
  );
}

export default NoticeText;
