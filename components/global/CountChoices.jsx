import { View } from 'react-native';
import Checkable from './Checkable.jsx';
import Text from './Text.jsx';

/** Large boxes to choose between, for `options` of `{value, figure, label}`. */
function CountChoices({ label, options, value, onChange, disabled }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Checkable
            key={option.value}
            role="radio"
            checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={`min-h-16 grow basis-tile items-center justify-center rounded-control px-0.5 py-1.5 active:opacity-70 ${chosen ? 'bg-ink' : 'bg-page'}`}
          >
            <Text size="title" bold color={chosen ? 'white' : 'ink'}>
              {option.figure}
            </Text>
            <Text
              size="caption"
              color={chosen ? 'white' : 'ink'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Checkable>
        );
      })}
    </View>
  );
}

export default CountChoices;
