import { useCallback, useState } from 'react';
import { DialogContext } from '../../hooks/dialog.js';
import Button from './Button.jsx';
import Sheet from './Sheet.jsx';
import Text from './Text.jsx';

function DialogProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const ask = useCallback(
    asked =>
      new Promise(resolve => {
        setQuestion({ ...asked, resolve });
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
        <Sheet title={question.title} onClose={() => answer(undefined)}>
          {question.message && <Text>{question.message}</Text>}
          {question.choices.map(({ value, label, look }) => (
            <Button
              key={label}
              label={label}
              look={look}
              onPress={() => answer(value)}
            />
          ))}
        </Sheet>
      )}
    </DialogContext>
  );
}

export default DialogProvider;
