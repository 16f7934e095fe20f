import { useWords } from '../../hooks/words.js';
import { describeFailure } from '../../utils/failures.js';
import {
  Button,
  Hero,
  HeroLine,
  Icon,
  Panel,
  Problem,
  Row,
} from '../global/index.js';

/** An import before its file. `topic` has its words, and `promises` an icon for each of those. */
function Start({ topic, promises, busy, error, onChoose }) {
  const { t } = useWords();
  return (
    <>
      <Hero eyebrow={t('roster.formats')} title={t(`${topic}.start`)}>
        <HeroLine>{t(`${topic}.startHint`)}</HeroLine>
        <Button
          look="amber"
          icon="document-outline"
          label={t('roster.choose')}
          busy={busy}
          onPress={onChoose}
          className="mt-2"
        />
      </Hero>
      {error && (
        <Panel padded>
          <Problem text={describeFailure(t, error, 'imports.readFailed')} />
        </Panel>
      )}
      <Panel>
        {Object.entries(promises).map(([promise, icon]) => (
          <Row
            key={promise}
            leading={<Icon name={icon} />}
            title={t(`${topic}.promises.${promise}`)}
          />
        ))}
      </Panel>
    </>
  );
}

export default Start;
