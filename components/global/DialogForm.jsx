import { useState } from 'react';
import { useWords } from '../../hooks/words.js';
import { describeFailure } from '../../utils/failures.js';
import Button from './Button.jsx';
import Form from './Form.jsx';
import Problem from './Problem.jsx';
import Dialog from './Dialog.jsx';
import SubmitButton from './SubmitButton.jsx';
import Text from './Text.jsx';

/**
 * A short form over the screen; `submit` holds its button's props. It shows its
 * own failure and its own question: on a phone, a toast would be behind the
 * dialog, and iOS opens no second one.
 */
function DialogForm({ title, mutation, submit, onClose, children, ...form }) {
  const { t } = useWords();
  const [leaving, setLeaving] = useState(false);
  const { error } = mutation;

  return (
    <Form mutation={mutation} onSaved={onClose} {...form}>
      {({ dirty }) =>
        leaving ? (
          <Dialog
            title={t('general.leaveTitle')}
            onClose={() => setLeaving(false)}
          >
            <Text>{t('general.leaveMessage')}</Text>
            <Button
              look="absent"
              label={t('general.leave')}
              onPress={onClose}
            />
          </Dialog>
        ) : (
          <Dialog
            title={title}
            onClose={dirty ? () => setLeaving(true) : onClose}
          >
            {children}
            {error && !error.fields && (
              <Problem text={describeFailure(t, error)} />
            )}
            <SubmitButton {...submit} />
          </Dialog>
        )
      }
    </Form>
  );
}

export default DialogForm;
