import { responseSchema } from '../../common/schemas/responses.js';
import { useEnterReply } from '../../hooks/tally.js';
import { useWords } from '../../hooks/words.js';
import { DialogForm } from '../global/index.js';
import PhonedFields from './PhonedFields.jsx';

/** The secretariat enters a reply that a member gave some other way. */
function PhonedReply({ eventId, questions, entry, onClose }) {
  const { t } = useWords();
  const { name, answer, comment, guests, answers = [] } = entry;
  const save = useEnterReply(eventId, entry);

  return (
    <DialogForm
      editing
      title={t('tally.replyFor', { name })}
      schema={responseSchema}
      initialValues={{
        answer,
        comment: comment ?? '',
        guests: guests ?? 0,
        answers,
      }}
      mutation={save}
      onClose={onClose}
    >
      <PhonedFields questions={questions} saved={entry} />
    </DialogForm>
  );
}

export default PhonedReply;
