import { useWindowDimensions, View } from 'react-native';
import { widths } from '../constants/theme.js';
import { useTextScale, useWide } from '../hooks/layout.js';
import { fitTabs } from '../utils/tabs.js';
import TabButton from './TabButton.jsx';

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
        {state.routes.map(({ key, name }, i) => (
          <TabButton
            key={key}
            name={name}
            title={descriptors[key].options.title}
            icon={descriptors[key].options.icon}
            selected={i === state.index}
            share={shares[i]}
            fontSize={fontSize}
            navigation={navigation}
          />
        ))}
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
