import { useFromDoor } from '../../hooks/door.js';
import { AnswerTotals } from '../Questions/index.js';

function DoorAnswers({ eventId }) {
  const door = useFromDoor(
    eventId,
    ({ questions, people }) => questions.length > 0 && { questions, people },
  );
  return (
    door && <AnswerTotals questions={door.questions} people={door.people} />
  );
}

export default DoorAnswers;
