import { useWords } from '../../hooks/words.js';
import { Panel, ToggleField } from '../global/index.js';

function ChairFields() {
  const { t } = useWords();
  return (
    <Panel padded icon="git-network-outline" title={t('admin.committees')}>
      <ToggleField
        name="chairsManage"
        label={t('duties.chairsManage')}
        hint={t('duties.chairsManageHint')}
      />
    </Panel>
  );
}

export default ChairFields;
