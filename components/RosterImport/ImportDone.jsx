import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { describeCounts } from '../../utils/rosterPreview.js';
import { Button, Empty } from '../global/index.js';

function ImportDone({ preview }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <>
      <Empty
        icon="checkmark-circle-outline"
        title={t('roster.done')}
        hint={describeCounts(t, preview)}
      />
      <Button
        icon="people-outline"
        label={t('roster.seeMembers')}
        onPress={() => navigation.popTo('ManageMembers')}
      />
    </>
  );
}

export default ImportDone;
