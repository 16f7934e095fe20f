import { View } from 'react-native';
import PanelTitle from './PanelTitle.jsx';

/** A white card, under a dark strip if it has a title. Rows need no `padded`. */
function Panel({ title, icon, padded, children }) {
  return (
    <View className="overflow-hidden rounded-card bg-white">
      {title && <PanelTitle icon={icon} title={title} />}
      {/* The negative margin hides the last row's rule. */}
      <View className={padded ? 'gap-4 p-4' : '-mb-[1px]'}>{children}</View>
    </View>
  );
}

export default Panel;
