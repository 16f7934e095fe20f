import { Text, View } from 'react-native';
import { CountBadge, Icon, Tappable } from '../components/global/index.js';
import { useUnreadCount } from '../hooks/home.js';
import { useWide } from '../hooks/layout.js';

function TabBar({ state, descriptors, navigation, insets }) {
  const unreadCount = useUnreadCount();
  if (useWide()) return null;

  return (
    <View
      className="border-t border-line bg-white"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {state.routes.map(({ key, name }, i) => {
          const { title, icon } = descriptors[key].options;
          const selected = i === state.index;
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              className="min-h-16 flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-60"
            >
              <View>
                <Icon
                  name={selected ? icon : `${icon}-outline`}
                  color={selected ? 'ink' : 'muted'}
                  size={26}
                />
                {name === 'Notices' && <CountBadge count={unreadCount} />}
              </View>
              {/* Five labels share one line, so they grow only as far as they fit. */}
              <Text
                numberOfLines={1}
                adjustsFontSizeToFit
                className={`font-sans text-[13px] tracking-tight ${selected ? 'font-bold text-ink' : 'text-muted'}`}
              >
                {title}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

export const renderTabBar = ({ state, descriptors, navigation, insets }) => (
  <TabBar
    state={state}
    descriptors={descriptors}
    navigation={navigation}
    insets={insets}
  />
);
