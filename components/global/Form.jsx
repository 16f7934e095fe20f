import { useFocusEffect } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useCallback, useEffectEvent, useState } from 'react';
import { FaultContext, useFirstFault } from '../../hooks/faults.js';
import { useLeaveGuard } from '../../hooks/forms.js';
import { useFormSaving } from '../../hooks/formSaving.js';
import { useWords } from '../../hooks/words.js';
import Dialog from './Dialog.jsx';
import FormQuestion from './FormQuestion.jsx';

const ignore = async () => {};
const LOCKED = {
  locked: true,
  setFieldValue: ignore,
  setValues: ignore,
  submitForm: ignore,
};

/**
 * A form held to the schema that the server uses too. It gives `mutation` the
 * tidied values, keeps its input and goes to its first error if that fails, and asks
 * before it is left.
 * Fresher `initialValues` replace whatever its user has not changed.
 *
 * - `editing`: the mutation gets only the changed fields, with what each `was`,
 *   and those named in `always`. A clash with another's edit is put to the user.
 * - `correctable`: the schema of what can be changed in a new thing. If an
 *   unanswered try proves to have made it, the mutation gets an edit with its `id`.
 * - `sends(values)`: whether saving these tells people. If an unanswered try proves
 *   to have, its user hears that a correction will not.
 * - `onSaved` leaves the form, so it is locked while it saves. A form that stays
 *   keeps what is typed meanwhile, as a change still to save.
 * - `inDialog`: the children show the form's `question`.
 */
function Form({ onSaved, guarded = true, inDialog, children, ...options }) {
  const { t } = useWords();
  const saving = useFormSaving({
    ...options,
    keepsDraft: guarded && !inDialog,
  });
  const { dirty, isSubmitting, state, done, question } = saving;
  const [wordings] = useState(() => new Map());
  const locked = onSaved && (isSubmitting || done);
  const form = {
    ...saving,
    schema: options.schema,
    wordings,
    ...(locked && LOCKED),
  };
  const noteFault = useFirstFault(saving);

  useLeaveGuard(guarded && dirty, state);

  // After the guard is down, and not while the member is on another screen.
  const leave = useEffectEvent(({ result }) => onSaved?.(result));
  useFocusEffect(
    useCallback(() => {
      if (done) leave(done);
      // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is no dependency.
    }, [done]),
  );

  return (
    <FormikProvider value={form}>
      <FaultContext value={noteFault}>
        {typeof children === 'function' ? children(form) : children}
      </FaultContext>
      {question && !inDialog && (
        <Dialog title={t(question.title)} onClose={question.dismiss}>
          <FormQuestion />
        </Dialog>
      )}
    </FormikProvider>
  );
}

export default Form;
