import { useFormikContext } from 'formik';
import { limits } from '../../common/limits.js';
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
function ReplyNote({ saved, open, onSave }) {
  const { t } = useWords();
  const { values, dirty, isSubmitting } = useFormikContext();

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
      {(saved?.answer !== 'absent' || values.guests > 0) && (
        <StepperField
          name="guests"
          label={t('events.guests')}
          max={limits.guests}
        />
      )}
      {saved && dirty && (
        <>
          <Text color="waitingDeep">{t('events.changeUnsaved')}</Text>
          <Button
            label={t('general.save')}
            busy={isSubmitting}
            onPress={() => onSave()}
          />
        </>
      )}
    </Panel>
  );
}

export default ReplyNote;
