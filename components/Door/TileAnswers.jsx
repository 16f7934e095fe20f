import { answerLines } from '../../common/questions.js';
import { useFromDoor } from '../../hooks/door.js';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';

function TileAnswers({ eventId, person: { answers, detailsMissing }, color }) {
  const { t } = useWords();
  const questions = useFromDoor(eventId, door => door.questions) ?? [];
  const lines = answerLines(questions, answers);
  if (detailsMissing) lines.push(t('questions.missing'));
  return (
    <Text size="caption" color={color}>
      {lines.join('\n')}
    </Text>
  );
}

export default TileAnswers;
