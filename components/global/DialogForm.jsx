import { useState } from 'react';
import { useWords } from '../../hooks/words.js';
import { describeFailure, isFailure } from '../../utils/failures.js';
import Button from './Button.jsx';
import Dialog from './Dialog.jsx';
import Form from './Form.jsx';
import FormQuestion from './FormQuestion.jsx';
import Problem from './Problem.jsx';
import SubmitButton from './SubmitButton.jsx';
import Text from './Text.jsx';

/**
 * A short form over the screen; `submit` holds its button's props. It shows its
 * own failure and its own questions: on a phone, a toast would be behind the
 * dialog, and iOS opens no second one.
 */
function DialogForm({
  title,
  wide,
  mutation,
  submit,
  onClose,
  children,
  ...form
}) {
  const { t } = useWords();
  const [leaving, setLeaving] = useState(null);
  const { error } = mutation;
  const stay = () => setLeaving(null);

  function draw({ dirty, isSubmitting, submitCount, question, state }) {
    if (question) {
      return (
        <Dialog title={t(question.title)} onClose={question.dismiss}>
          <FormQuestion />
        </Dialog>
      );
    }
    if (leaving && !leaving.duringSave) {
      return (
        <Dialog title={t(`forms.leaving.${state}.title`)} onClose={stay}>
          <Text>{t(`forms.leaving.${state}.message`)}</Text>
          <Button
            look="absent"
            label={t(`forms.leaving.${state}.action`)}
            onPress={onClose}
          />
        </Dialog>
      );
    }
    if (isSubmitting && leaving?.duringSave === submitCount) {
      return (
        <Dialog title={t('forms.stillSaving')} onClose={stay}>
          <Text>{t('forms.waitForSave')}</Text>
        </Dialog>
      );
    }
    const ask = () => setLeaving({ duringSave: isSubmitting && submitCount });
    return (
      <Dialog
        title={title}
        wide={wide}
        onClose={dirty || isSubmitting ? ask : onClose}
      >
        {children}
        {error && isFailure(error) && !error.fields && (
          <Problem text={describeFailure(t, error)} />
        )}
        <SubmitButton {...submit} />
      </Dialog>
    );
  }

  return (
    <Form inDialog mutation={mutation} onSaved={onClose} {...form}>
      {draw}
    </Form>
  );
}

export default DialogForm;
