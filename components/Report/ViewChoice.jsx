import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { CountChoices, Panel, SearchBox } from '../global/index.js';

/** Which of the report's `lists` to show, with a search for those of members. */
function ViewChoice({ lists, loaded, view, onChange, onSearch }) {
  const { t } = useWords();
  const choose = next => {
    onChange(next);
    // The box goes, and what was typed in it.
    if (next === 'meetings') onSearch('');
  };

  return (
    <Panel>
      <View className="gap-3 p-3">
        <CountChoices
          label={t('attendance.report.view')}
          options={Object.entries(lists).map(([value, items]) => ({
            value,
            figure: loaded ? items.length : '—',
            label: t(`attendance.report.views.${value}`),
          }))}
          value={view}
          onChange={choose}
        />
        {view !== 'meetings' && <SearchBox onSearch={onSearch} />}
      </View>
    </Panel>
  );
}

export default ViewChoice;
