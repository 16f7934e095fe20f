import { View } from 'react-native';
import { useApproveMakeup } from '../../hooks/makeups.js';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

function Decide({ makeup, onReject }) {
  const { t } = useWords();
  const approve = useApproveMakeup(makeup.id);
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        look="attend"
        icon="checkmark-circle"
        label={t('makeups.approve')}
        // The row stays until the list has been read again.
        busy={approve.isPending || approve.isSuccess}
        onPress={() => approve.mutate()}
        className="shrink grow basis-half"
      />
      <Button
        look="warning"
        icon="close-circle"
        label={t('makeups.reject')}
        onPress={() => onReject(makeup)}
        className="shrink grow basis-half"
      />
    </View>
  );
}

export default Decide;
