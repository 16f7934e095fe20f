import { Text, useWindowDimensions, View } from 'react-native';
import { Icon, Tappable } from '../components/global/index.js';
import { widths } from '../constants/theme.js';
import { useTextScale, useWide } from '../hooks/layout.js';
import { fitTabs } from '../utils/tabs.js';
import UnreadBadge from './UnreadBadge.jsx';

function TabBar({ state, descriptors, navigation, insets }) {
  const { fontSize, shares } = fitTabs(
    state.routes.map(({ key }) => descriptors[key].options.title),
    Math.min(useWindowDimensions().width, widths.column),
    useTextScale(),
  );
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
              style={{ flex: shares[i] }}
              className="min-h-16 items-center justify-center gap-0.5 pt-1 active:opacity-60"
            >
              <View>
                <Icon
                  name={selected ? icon : `${icon}-outline`}
                  color={selected ? 'ink' : 'muted'}
                  size={26}
                />
                {name === 'Notices' && <UnreadBadge />}
              </View>
              <Text
                numberOfLines={1}
                adjustsFontSizeToFit
                allowFontScaling={false}
                style={{ fontSize }}
                className={`font-sans tracking-tight ${selected ? 'font-bold text-ink' : 'text-muted'}`}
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
