import { View } from 'react-native';
import { useRoomy } from '../../hooks/layout.js';

// The boxes stay in the tree, so that nothing typed in them is lost to a resize.
const UNBOXED = { display: 'contents' };

const shares = {
  half: 'grow basis-[20.5rem]',
  main: 'grow-[2] basis-[22rem]',
  most: 'grow-[12] basis-[38rem]',
};

function Box({ className, children }) {
  const roomy = useRoomy();
  return (
    <View
      className={roomy ? className : ''}
      style={roomy ? undefined : UNBOXED}
    >
      {children}
    </View>
  );
}

/** On a `wide` screen, its columns stand side by side as long as they fit. */
export function Columns({ children }) {
  return <Box className="flex-row flex-wrap items-start gap-3">{children}</Box>;
}

export function Column({ share = 'half', children }) {
  return <Box className={`shrink gap-3 ${shares[share]}`}>{children}</Box>;
}
