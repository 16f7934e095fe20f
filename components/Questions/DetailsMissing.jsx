import { useTakesReplies } from '../../hooks/clubTime.js';
import { useWords } from '../../hooks/words.js';
import { Banner, Button } from '../global/index.js';

/** Tells an attender of open questions: those below, or those that `onAnswer` leads to. */
function DetailsMissing({ event, onAnswer }) {
  const { t } = useWords();
  const open = useTakesReplies(event);
  if (!open || !event.myResponse?.detailsMissing) return null;
  if (!onAnswer) return <Banner text={t('questions.missingBelow')} />;
  return (
    <Banner text={t('questions.missing')}>
      <Button label={t('questions.answerNow')} onPress={onAnswer} />
    </Banner>
  );
}

export default DetailsMissing;
