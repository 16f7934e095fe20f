import { useFormikContext } from 'formik';
import { limits } from '../../common/limits.js';
import { useTakesReplies } from '../../hooks/events.js';
import { useLeaveGuard } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import {
  Button,
  Field,
  Panel,
  StepperField,
  Text,
  TextField,
} from '../global/index.js';

/** The comment and guests that go with an answer. */
function ReplyNote({ event }) {
  const { t } = useWords();
  const open = useTakesReplies(event);
  const { values, initialValues, isSubmitting, setFieldValue, submitForm } =
    useFormikContext();
  const saved = event.myResponse;
  const changed =
    values.comment !== initialValues.comment ||
    values.guests !== initialValues.guests;
  useLeaveGuard(open && changed);

  if (!open) {
    return (
      Boolean(saved?.comment || saved?.guests) && (
        <Panel padded>
          {saved.comment && (
            <Field label={t('events.yourComment')}>
              <Text>{saved.comment}</Text>
            </Field>
          )}
          {saved.guests > 0 && (
            <Field label={t('events.guests')}>
              <Text>{saved.guests}</Text>
            </Field>
          )}
        </Panel>
      )
    );
  }
  return (
    <Panel padded>
      <TextField
        name="comment"
        label={t('events.comment')}
        hint={t(saved ? 'events.commentPrivate' : 'events.commentHint')}
      />
      {saved?.answer !== 'absent' && (
        <StepperField
          name="guests"
          label={t('events.guests')}
          max={limits.guests}
        />
      )}
      {saved && changed && (
        <Button
          label={t('general.save')}
          busy={isSubmitting}
          onPress={() =>
            setFieldValue('answer', saved.answer, false).then(submitForm)
          }
        />
      )}
    </Panel>
  );
}

export default ReplyNote;
