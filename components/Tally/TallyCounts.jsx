import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { CountChoices } from '../global/index.js';

const bars = {
  attending: 'bg-attend',
  absent: 'bg-absent',
  noReply: 'bg-mist',
};
const groups = Object.keys(bars);

function TallyCounts({ tally, group, onChoose }) {
  const { t } = useWords();
  return (
    <>
      <View className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {groups
          .filter(name => tally[name].length > 0)
          .map(name => (
            <View
              key={name}
              className={bars[name]}
              style={{ flexGrow: tally[name].length }}
            />
          ))}
      </View>
      <CountChoices
        label={t('tally.title')}
        options={groups.map(name => ({
          value: name,
          figure: tally[name].length,
          label: t(`tally.${name}`),
        }))}
        value={group}
        onChange={onChoose}
      />
    </>
  );
}

export default TallyCounts;
