import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useCan } from '../../hooks/account.js';
import { useDeleteCommittee } from '../../hooks/committees.js';
import { useWords } from '../../hooks/words.js';
import { Button, ConfirmButton, Hero } from '../global/index.js';

function CommitteeCard({ committee: { id, name, members } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const canManage = useCan('committees.manage');
  const remove = useDeleteCommittee();

  return (
    <Hero eyebrow={t('members.count', { count: members.length })} title={name}>
      {canManage && (
        <View className="mt-1 flex-row flex-wrap gap-2.5">
          <Button
            look="amber"
            icon="create-outline"
            label={t('general.edit')}
            onPress={() => navigation.navigate('EditCommittee', { id })}
            className="shrink grow basis-half"
          />
          <ConfirmButton
            look="onDark"
            icon="trash-outline"
            label={t('general.delete')}
            question={t('committees.deleteQuestion', { name })}
            message={t('committees.deleteMessage')}
            busy={remove.isPending}
            onConfirm={() =>
              remove.mutate(id, {
                onSuccess: () => navigation.popTo('Committees'),
              })
            }
            className="shrink grow basis-half"
          />
        </View>
      )}
    </Hero>
  );
}

export default CommitteeCard;
