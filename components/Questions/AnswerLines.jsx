import { answerLines } from '../../common/questions.js';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';

/** What an attender has answered, and whether that is all. */
function AnswerLines({ questions, reply }) {
  const { t } = useWords();
  const { answer, answers = [], detailsMissing } = reply;
  return (
    <>
      {answer === 'attend' && answers.length > 0 && (
        <Text>{answerLines(questions, answers).join('\n')}</Text>
      )}
      {detailsMissing && (
        <Text bold color="waitingDeep">
          {t('questions.missing')}
        </Text>
      )}
    </>
  );
}

export default AnswerLines;
