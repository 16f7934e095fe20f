import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  HeaderHeightContext,
  HeaderShownContext,
} from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../hooks/read.js';
import { useWords } from '../../hooks/words.js';
import Banner from './Banner.jsx';

/** Keeps a screen clear of the device's bars and keyboard, and says when it is offline. */
function Frame({ query, footer, tellsOffline = true, children }) {
  const { t } = useWords();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const hasHeader = useContext(HeaderShownContext);
  const headerHeight = useContext(HeaderHeightContext);
  const hasTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const unreachable = query?.isRefetchError && !(query.error.status < 500);

  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: hasHeader ? 0 : insets.top,
        paddingBottom: hasTabs ? 0 : insets.bottom,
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
          <View className="w-full max-w-column self-center px-3 pt-2">
            <Banner icon="cloud-offline-outline" text={t('general.offline')} />
          </View>
        )}
        {children}
        {footer && (
          <View className="border-t border-line bg-white">
            <View className="w-full max-w-column gap-2 self-center p-3">
              {footer}
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

export default Frame;
