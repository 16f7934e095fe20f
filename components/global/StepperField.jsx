import { View } from 'react-native';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import IconButton from './IconButton.jsx';
import Text from './Text.jsx';

/** A small count, set without a keyboard. */
function StepperField({ name, label, min = 0, max }) {
  const { t } = useWords();
  const { value, setValue, locked } = useFormField(name, { label });
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text bold>{label}</Text>
      <View className="flex-row items-center rounded-control bg-page">
        <IconButton
          repeats
          icon="remove"
          label={t('general.fewer', { label })}
          color={value > min ? 'ink' : 'edge'}
          disabled={locked || value <= min}
          onPress={() => setValue(value - 1)}
        />
        <Text
          aria-live="polite"
          size="lead"
          bold
          className="min-w-8 text-center"
        >
          {value}
        </Text>
        <IconButton
          repeats
          icon="add"
          label={t('general.more', { label })}
          color={value < max ? 'ink' : 'edge'}
          disabled={locked || value >= max}
          onPress={() => setValue(value + 1)}
        />
      </View>
    </View>
  );
}

export default StepperField;
