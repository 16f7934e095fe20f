import { useWords } from '../../hooks/words.js';
import { LabelledChoices, Panel } from '../global/index.js';

/** Asks about one of the file's own dates, which is easier than asking about orders. */
function DateQuestion({ question, answer, onAdjust }) {
  const { t, format } = useWords();
  if (!question) return null;
  const label = t('roster.dateQuestion', { value: question.value });
  return (
    <Panel padded>
      <LabelledChoices
        label={label}
        hint={t('roster.dateHint')}
        options={question.choices.map(({ order, date }) => ({
          value: order,
          label: format.date(date),
        }))}
        value={answer}
        onChange={dateOrder => onAdjust({ dateOrder })}
      />
    </Panel>
  );
}

export default DateQuestion;
