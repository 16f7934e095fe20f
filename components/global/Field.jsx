import { useRef } from 'react';
import { View } from 'react-native';
import FieldProblem from './FieldProblem.jsx';
import Text from './Text.jsx';

/** A control with its label, hint and error. A `note` follows the label, and `input` is a ref. */
function Field({ label, note, hint, error, errorId, input, children }) {
  const field = useRef(null);
  return (
    <View ref={field} className="gap-1.5">
      <Text color="muted">
        <Text bold>{label}</Text>
        {note}
      </Text>
      {children}
      {error && (
        <FieldProblem id={errorId} text={error} field={field} input={input} />
      )}
      {hint && (
        <Text size="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export default Field;
