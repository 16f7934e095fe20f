import { useFormikContext } from 'formik';
import { View } from 'react-native';
import { usePickDocument } from '../../hooks/documents.js';
import { useFormField, useOptionalNote } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { formatSize } from '../../utils/files.js';
import { Button, Field, IconButton, Text } from '../global/index.js';

const keyOf = file => file.id ?? file.uri;

/**
 * A form's `files`, `max` at most. They stay on the device until the form is sent.
 * `suggest(file, values)` gives other values that a newly picked file fills in.
 * `beforeRemoving(file)` resolves to those that taking one off does, or to nothing to keep it.
 */
function FilesField({
  label,
  hint,
  addLabel,
  max,
  suggest,
  beforeRemoving = () => ({}),
}) {
  const { t } = useWords();
  const { setValues } = useFormikContext();
  const {
    value: files,
    error,
    locked,
  } = useFormField('files', {
    label,
    show: chosen => chosen.map(({ name }) => name),
  });
  const note = useOptionalNote('files');
  const pick = usePickDocument(file =>
    setValues(values => ({
      ...values,
      ...suggest?.(file, values),
      files: [...values.files, file],
    })),
  );
  const remove = async file => {
    const others = await beforeRemoving(file);
    if (!others) return;
    setValues(values => ({
      ...values,
      ...others,
      files: values.files.filter(other => keyOf(other) !== keyOf(file)),
    }));
  };

  return (
    <Field label={label} note={note} hint={hint} error={error}>
      {files.map(file => (
        <View
          key={keyOf(file)}
          className="flex-row items-center gap-2 rounded-control bg-page py-2 pl-4 pr-1"
        >
          <View className="flex-1">
            <Text bold>{file.name}</Text>
            {file.size > 0 && (
              <Text color="muted">{formatSize(file.size)}</Text>
            )}
          </View>
          <IconButton
            icon="close"
            label={t('documents.remove', { name: file.name })}
            disabled={locked}
            onPress={() => remove(file)}
          />
        </View>
      ))}
      {files.length < max && (
        <Button
          look="outline"
          icon="attach"
          label={addLabel}
          disabled={locked}
          onPress={() => pick.mutate()}
        />
      )}
    </Field>
  );
}

export default FilesField;
