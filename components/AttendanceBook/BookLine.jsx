import { View } from 'react-native';
import { platform } from '../../platform/current.js';

/** One line of the table, counted from 1. Its `name` and `rate` stay in view. */
function BookLine({ columns, place, dark, name, rate, children }) {
  const { Pinned } = platform.table;
  const { sizes, gaps, count } = columns;
  const isHead = place === 1;
  const ground = dark ? 'border-slate bg-ink' : 'border-line bg-white';

  return (
    <View
      role="row"
      aria-rowindex={place}
      className={`min-h-12 flex-row ${dark ? 'bg-ink' : 'border-b border-page'}`}
    >
      <Pinned side="left" width={sizes.name}>
        <View
          role={isHead ? 'columnheader' : 'rowheader'}
          aria-colindex={1}
          className={`grow justify-center border-r ${ground}`}
        >
          {name}
        </View>
      </Pinned>
      <View className="flex-1 flex-row" style={gaps}>
        {children}
      </View>
      {sizes.rate > 0 && (
        <Pinned side="right" width={sizes.rate}>
          <View
            role={isHead ? 'columnheader' : 'cell'}
            aria-colindex={count + 2}
            className={`grow items-end justify-center border-l pr-3 ${ground}`}
          >
            {rate}
          </View>
        </Pinned>
      )}
    </View>
  );
}

export default BookLine;
