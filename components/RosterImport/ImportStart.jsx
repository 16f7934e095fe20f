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

const PROMISES = {
  preview: 'eye-outline',
  blanks: 'shield-checkmark-outline',
  roles: 'lock-closed-outline',
};

function ImportStart({ busy, error, onChoose }) {
  const { t } = useWords();
  return (
    <>
      <Hero eyebrow={t('roster.formats')} title={t('roster.start')}>
        <HeroLine>{t('roster.startHint')}</HeroLine>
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
          <Problem text={describeFailure(t, error, 'roster.readFailed')} />
        </Panel>
      )}
      <Panel>
        {Object.entries(PROMISES).map(([promise, icon]) => (
          <Row
            key={promise}
            leading={<Icon name={icon} />}
            title={t(`roster.promises.${promise}`)}
          />
        ))}
      </Panel>
    </>
  );
}

export default ImportStart;
