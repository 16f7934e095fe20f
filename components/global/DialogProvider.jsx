import { useCallback, useState } from 'react';
import { DialogContext } from '../../hooks/dialog.js';
import Button from './Button.jsx';
import Dialog from './Dialog.jsx';
import Text from './Text.jsx';

function DialogProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const ask = useCallback(
    ({ signal, ...asked }) =>
      new Promise(resolve => {
        setQuestion({ ...asked, resolve });
        signal?.addEventListener('abort', () => {
          setQuestion(open => (open?.resolve === resolve ? null : open));
          resolve(undefined);
        });
      }),
    [],
  );
  const answer = value => {
    setQuestion(null);
    question.resolve(value);
  };

  return (
    <DialogContext value={ask}>
      {children}
      {question && (
        <Dialog title={question.title} onClose={() => answer(undefined)}>
          {question.message && <Text>{question.message}</Text>}
          {question.choices.map(({ value, label, look }) => (
            <Button
              key={label}
              label={label}
              look={look}
              onPress={() => answer(value)}
            />
          ))}
        </Dialog>
      )}
    </DialogContext>
  );
}

export default DialogProvider;
