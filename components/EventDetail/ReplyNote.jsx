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
import { AnswerFields, AnswerLines } from '../Questions/index.js';

/** The details, comment and guests that go with an answer. */
function ReplyNote({ questions, saved, open, onSave }) {
  const { t } = useWords();
  const { values, dirty, isSubmitting } = useFormikContext();
  const isAbsent = saved?.answer === 'absent';
  const isAsked = questions.length > 0 && !isAbsent;

  if (!open) {
    return (
      Boolean(saved && (isAsked || saved.comment || saved.guests)) && (
        <Panel padded>
          {isAsked && (
            <Field label={t('questions.answers')}>
              <AnswerLines questions={questions} reply={saved} />
            </Field>
          )}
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
      {isAsked && !saved && (
        <Text color="muted">{t('questions.forAttenders')}</Text>
      )}
      {!isAbsent && <AnswerFields questions={questions} saved={saved} />}
      <TextField
        name="comment"
        label={t('events.comment')}
        hint={t(saved ? 'events.commentPrivate' : 'events.commentHint')}
      />
      {(!isAbsent || values.guests > 0) && (
        <StepperField
          name="guests"
          label={t('events.guests')}
          max={limits.guests}
        />
      )}
      {!saved && values.answers.length > 0 && (
        <Button
          look="attend"
          label={t('questions.attendWith')}
          busy={isSubmitting}
          onPress={() => onSave('attend')}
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
