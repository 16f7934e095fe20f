import { View } from 'react-native';
import Checkable from './Checkable.jsx';
import Text from './Text.jsx';

// Drawn, so that the first screen needs no icon font.
const TICK =
  'mx-[5px] mb-1 h-[14px] w-2 border-b-2 border-r-2 border-white [transform:rotate(45deg)]';

const toggled = (values, value) =>
  values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];

/**
 * Chips for `options` of `{value, label, disabled?}`, or with `stacked` a line for each.
 * With `multiple`, `value` is a list. A chip's label wraps at the `widest`.
 */
function Choices({
  label,
  options,
  value,
  onChange,
  multiple,
  stacked,
  disabled,
  widest = '100%',
}) {
  return (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      className={`gap-2 ${stacked ? '' : 'flex-row flex-wrap items-start'}`}
    >
      {options.map(option => {
        const chosen = multiple
          ? value.includes(option.value)
          : value === option.value;
        return (
          <Checkable
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            checked={chosen}
            disabled={disabled || option.disabled}
            onPress={() =>
              onChange(multiple ? toggled(value, option.value) : option.value)
            }
            style={{ maxWidth: widest }}
            className={`min-h-12 min-w-12 flex-row items-center gap-1.5 rounded-control border px-3 py-1.5 active:opacity-70 ${stacked ? '' : 'justify-center'} ${chosen ? 'border-ink bg-ink' : 'border-edge bg-white'} ${option.disabled ? 'border-dashed opacity-70' : ''}`}
          >
            {chosen && <View className={TICK} />}
            <Text
              bold={chosen}
              color={chosen ? 'white' : 'ink'}
              className="shrink"
            >
              {option.label}
            </Text>
          </Checkable>
        );
      })}
    </View>
  );
}

export default Choices;
