import { View } from 'react-native';
import { palette } from '../../common/palette.js';

// Each kind has a shape of its own, so colour is not the only signal.
const looks = {
  meeting: { shape: 'rounded-full', light: 'ink', dark: 'white' },
  event: { shape: '', light: 'waiting', dark: 'amber' },
  poll: {
    shape: '[transform:rotate(45deg)]',
    light: 'attend',
    dark: 'attendSoft',
  },
};

function Marker({ kind, hollow, onDark }) {
  const { shape, light, dark } = looks[kind];
  const color = palette[onDark ? dark : light];
  return (
    <View
      className={`h-2.5 w-2.5 border ${shape}`}
      style={{
        borderColor: color,
        backgroundColor: hollow ? undefined : color,
      }}
    />
  );
}

export default Marker;
