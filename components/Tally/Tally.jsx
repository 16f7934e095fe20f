import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Button, Empty, Panel, Text } from '../global/index.js';
import TallyCounts from './TallyCounts.jsx';
import TallyRow from './TallyRow.jsx';

const ROWS_AT_ONCE = 30;

function Tally({ event: { tally } }) {
  const { t } = useWords();
  const [chosen, setChosen] = useState(null);
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  const group =
    chosen ??
    ['attending', 'absent'].find(name => tally[name].length > 0) ??
    'noReply';
  const entries = tally[group];

  return (
    <Panel icon="people-outline" title={t('tally.title')}>
      <View className="gap-2.5 p-3">
        <TallyCounts tally={tally} group={group} onChoose={setChosen} />
        <Text color="muted">{t('tally.headCount', tally)}</Text>
      </View>
      {entries.slice(0, shown).map(entry => (
        <TallyRow key={entry.memberId} entry={entry} />
      ))}
      {entries.length === 0 && <Empty title={t('tally.nobody')} />}
      {entries.length > shown && (
        <Button
          look="plain"
          icon="chevron-down"
          label={t('general.showMore')}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </Panel>
  );
}

export default Tally;
