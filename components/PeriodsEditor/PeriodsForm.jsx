import { statedPeriods } from '../../common/membership.js';
import { periodsSchema } from '../../common/schemas/membership.js';
import { useCorrectPeriods } from '../../hooks/membership.js';
import { useDistinctName } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { Form, Hero, HeroLine, SubmitButton } from '../global/index.js';
import PeriodList from './PeriodList.jsx';

function PeriodsForm({ member, onSaved }) {
  const { t } = useWords();
  const periods = statedPeriods(member.periods);
  return (
    <Form
      editing
      schema={periodsSchema}
      initialValues={{ periods }}
      mutation={useCorrectPeriods(member.id, periods)}
      onSaved={onSaved}
    >
      <Hero title={useDistinctName(member)}>
        <HeroLine>{t('membership.correctHint')}</HeroLine>
      </Hero>
      <PeriodList member={member} />
      <SubmitButton />
    </Form>
  );
}

export default PeriodsForm;
