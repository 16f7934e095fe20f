import { useWords } from '../../hooks/words.js';
import { allows } from '../../utils/rights.js';
import { Panel } from '../global/index.js';
import MealCount from './MealCount.jsx';
import MealsButton from './MealsButton.jsx';

/** Someone who only reads the tally sees this if it says more than the head count. */
function MealsPanel({ event }) {
  const { t } = useWords();
  const { headCount, meals } = event.tally;
  const manages = allows(event, 'events.manage');
  const saysMore = meals.total > headCount || meals.ordered !== null;
  if (event.status === 'cancelled' || !(manages || saysMore)) return null;

  return (
    <Panel padded icon="restaurant-outline" title={t('meals.title')}>
      <MealCount event={event} />
      {manages && <MealsButton look="outline" event={event} />}
    </Panel>
  );
}

export default MealsPanel;
