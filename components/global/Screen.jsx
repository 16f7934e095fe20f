import { RefreshControl, ScrollView, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/pullToRefresh.js';
import Frame from './Frame.jsx';
import Loaded from './Loaded.jsx';

/**
 * A scrolling, centred column. Pulling it reads `query` again. If `children` is
 * a function of that data, the loading, failed and offline states come with it.
 */
function Screen({ query, footer, children }) {
  const pull = usePullToRefresh(query);
  return (
    <Frame query={query} footer={footer}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={query && <RefreshControl {...pull} />}
      >
        <View className="w-full max-w-column gap-3 self-center p-3">
          {typeof children === 'function' ? (
            <Loaded query={query}>{children}</Loaded>
          ) : (
            children
          )}
        </View>
      </ScrollView>
    </Frame>
  );
}

export default Screen;
