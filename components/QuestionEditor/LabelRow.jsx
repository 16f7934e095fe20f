import { View } from 'react-native';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { movedUp } from '../../utils/questionForm.js';
import { IconButton, TextField } from '../global/index.js';

/** The label of one of a `list` of questions or choices, which can be moved or removed. */
function LabelRow({ list, at, title }) {
  const { t } = useWords();
  const { value: rows, setValue } = useFormField(list);
  return (
    <View className="flex-row items-start">
      <View className="flex-1">
        <TextField name={`${list}[${at}].label`} label={title} />
      </View>
      <View className="-mr-3 mt-8 flex-row">
        {at > 0 && (
          <IconButton
            icon="arrow-up"
            label={t('questions.editor.moveUp', { name: title })}
            onPress={() => setValue(movedUp(rows, at))}
          />
        )}
        <IconButton
          icon="trash-outline"
          color="absent"
          label={t('questions.editor.remove', { name: title })}
          onPress={() => setValue(rows.filter((_, i) => i !== at))}
        />
      </View>
    </View>
  );
}

export default LabelRow;
