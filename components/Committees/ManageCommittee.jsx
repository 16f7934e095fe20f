import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  useDeleteCommittee,
  useRestoreCommittee,
  useRetireCommittee,
} from '../../hooks/committees.js';
import { useAsk } from '../../hooks/dialog.js';
import { useWords } from '../../hooks/words.js';
import { Button, ConfirmButton } from '../global/index.js';

const HALF = 'shrink grow basis-half';

function ManageCommittee({ committee, year }) {
  const { id, name, retired, retiredOn } = committee;
  const { t } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const retire = useRetireCommittee(committee);
  const restore = useRestoreCommittee();
  const remove = useDeleteCommittee();

  const askWhen = async () => {
    const when = await ask({
      title: t('committees.retireWhen', { name }),
      choices: [
        { value: { atYearEnd: true }, label: t('committees.atYearEnd') },
        { value: { atYearEnd: false }, label: t('committees.today') },
      ],
    });
    if (when) retire.mutate(when);
  };

  return (
    <View className="mt-1 flex-row flex-wrap gap-2.5">
      {!retired && (
        <Button
          look="amber"
          icon="create-outline"
          label={t('general.edit')}
          onPress={() => navigation.navigate('EditCommittee', { id, year })}
          className="w-full"
        />
      )}
      {retiredOn ? (
        <Button
          look="onDark"
          icon="arrow-undo-outline"
          label={t(retired ? 'committees.restore' : 'committees.keep')}
          busy={restore.isPending}
          onPress={() => restore.mutate(id)}
          className={HALF}
        />
      ) : (
        <Button
          look="onDark"
          icon="archive-outline"
          label={t('committees.retire')}
          busy={retire.isPending}
          onPress={askWhen}
          className={HALF}
        />
      )}
      <ConfirmButton
        look="onDark"
        icon="trash-outline"
        label={t('general.delete')}
        question={t('committees.deleteQuestion', { name })}
        message={t('committees.deleteMessage')}
        busy={remove.isPending}
        onConfirm={() =>
          remove.mutate(id, { onSuccess: () => navigation.popTo('Committees') })
        }
        className={HALF}
      />
    </View>
  );
}

export default ManageCommittee;
