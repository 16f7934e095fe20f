import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { CountChoices, Empty, FirstFew, Panel } from '../global/index.js';
import Person from './Person.jsx';

const OUTCOMES = ['created', 'updated', 'unchanged'];

function People({ preview, onAnswer }) {
  const { t } = useWords();
  const [chosen, setChosen] = useState(null);
  if (preview.rows.length === 0) return null;
  const shown = chosen ?? OUTCOMES.find(outcome => preview[outcome] > 0);
  // Those with something to check come first.
  const rows = preview.rows
    .filter(({ outcome }) => outcome === shown)
    .sort((a, b) => b.notes.length - a.notes.length || a.line - b.line);

  return (
    <Panel icon="people-outline" title={t('roster.people')}>
      <View className="p-3">
        <CountChoices
          label={t('roster.people')}
          options={OUTCOMES.map(outcome => ({
            value: outcome,
            figure: preview[outcome],
            label: t(`roster.outcomes.${outcome}`),
          }))}
          value={shown}
          onChange={setChosen}
        />
      </View>
      <FirstFew key={shown} items={rows}>
        {row => <Person key={row.line} row={row} onAnswer={onAnswer} />}
      </FirstFew>
      {preview[shown] === 0 && <Empty title={t('tally.nobody')} />}
    </Panel>
  );
}

export default People;
