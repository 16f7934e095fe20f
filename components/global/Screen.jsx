import { RefreshControl } from 'react-native';
import { usePullToRefresh } from '../../hooks/pullToRefresh.js';
import Frame from './Frame.jsx';
import Loaded from './Loaded.jsx';
import Page from './Page.jsx';
import Scroller from './Scroller.jsx';

/**
 * A `Frame` that scrolls, under any `heading`. Pulling it reads `query` again. If `children` is
 * a function of that data, the loading, failed and offline states come with it.
 */
function Screen({ query, wide, heading, children, ...frame }) {
  const pull = usePullToRefresh(query);
  return (
    <Frame query={query} wide={wide} {...frame}>
      {heading && <Page wide={wide}>{heading}</Page>}
      <Scroller
        tabIndex={0}
        refreshControl={query && <RefreshControl {...pull} />}
      >
        <Page wide={wide} className="gap-3 py-3">
          {typeof children === 'function' ? (
            <Loaded query={query}>{children}</Loaded>
          ) : (
            children
          )}
        </Page>
      </Scroller>
    </Frame>
  );
}

export default Screen;
