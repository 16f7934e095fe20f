import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  HeaderHeightContext,
  HeaderShownContext,
} from '@react-navigation/elements';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../../hooks/layout.js';
import { useOnline } from '../../hooks/read.js';
import { useWords } from '../../hooks/words.js';
import Banner from './Banner.jsx';
import Page from './Page.jsx';
import WorkProgress from './WorkProgress.jsx';

/**
 * Keeps a screen clear of the device's bars and keyboard, and says when it is offline.
 * A `wide` screen takes all the room. Its `actions` are buttons, which stand beside the
 * title at a desk and under it on a phone.
 */
function Frame({
  query,
  wide = false,
  actions,
  footer,
  tellsOffline = true,
  tellsProgress = true,
  children,
}) {
  const { t } = useWords();
  const online = useOnline();
  const atDesk = useWide();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const hasHeader = useContext(HeaderShownContext);
  const headerHeight = useContext(HeaderHeightContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const unreachable = query?.isRefetchError && !(query.error.status < 500);

  useLayoutEffect(() => {
    if (atDesk && hasHeader) navigation.setOptions({ wide, actions });
  }, [navigation, atDesk, hasHeader, wide, actions]);

  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: hasHeader ? 0 : insets.top,
        paddingBottom: isTab && !atDesk ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        className="flex-1"
      >
        {tellsOffline && (!online || unreachable) && (
          <Page wide={wide} className="pt-2">
            <Banner icon="cloud-offline-outline" text={t('general.offline')} />
          </Page>
        )}
        {actions && !atDesk && (
          <Page wide={wide} className="flex-row flex-wrap gap-2 pt-3">
            {actions}
          </Page>
        )}
        {children}
        {tellsProgress && (
          <WorkProgress className="border-t border-line px-4 py-3" />
        )}
        {footer && (
          <View className="border-t border-line bg-white">
            <Page wide={wide && atDesk} className={atDesk ? 'py-2' : 'py-3'}>
              <View
                className={`gap-2 ${wide && atDesk ? 'min-w-[20rem] max-w-full self-end' : ''}`}
              >
                {footer}
              </View>
            </Page>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

export default Frame;
