import { limits } from '../../common/limits.js';
import { answers, responseSchema } from '../../common/schemas/responses.js';
import { useEnterReply } from '../../hooks/tally.js';
import { useWords } from '../../hooks/words.js';
import { describeFailure } from '../../utils/failures.js';
import {
  ChoiceField,
  Form,
  Problem,
  Sheet,
  StepperField,
  SubmitButton,
  TextField,
} from '../global/index.js';

/** The secretariat enters a reply that a member gave some other way. */
function PhonedReply({ eventId, entry, onClose }) {
  const { t } = useWords();
  const { memberId, name, answer, comment, guests } = entry;
  const save = useEnterReply(eventId, memberId);

  return (
    <Sheet title={t('tally.replyFor', { name })} onClose={onClose}>
      <Form
        schema={responseSchema}
        initialValues={{ answer, comment: comment ?? '', guests: guests ?? 0 }}
        mutation={save}
        onSaved={onClose}
        guarded={false}
      >
        {({ values }) => (
          <>
            <ChoiceField
              name="answer"
              label={t('tally.answer')}
              options={answers.map(value => ({
                value,
                label: t(`events.answer.${value}`),
              }))}
            />
            {values.answer === 'attend' && (
              <StepperField
                name="guests"
                label={t('events.guests')}
                max={limits.guests}
              />
            )}
            <TextField name="comment" label={t('events.comment')} submits />
            {/* On a phone the toast would be behind this sheet. */}
            {save.error && <Problem text={describeFailure(t, save.error)} />}
            <SubmitButton />
          </>
        )}
      </Form>
    </Sheet>
  );
}

export default PhonedReply;
