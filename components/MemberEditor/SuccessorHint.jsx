import { useNavigation } from '@react-navigation/native';
import { isSecretary } from '../../common/membership.js';
import { mayBeNamed } from '../../common/names.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { Banner, Button } from '../global/index.js';

/** A successor's name typed over a secretary's would make all that they did read as the successor's. */
function SuccessorHint({ member }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { value: name } = useFormField('name');
  if (!isSecretary(member) || mayBeNamed([member], name ?? '').length > 0)
    return null;

  return (
    <Banner icon="warning-outline" text={t('handover.notByRenaming', member)}>
      <Button
        look="outline"
        label={t('handover.title')}
        onPress={() => navigation.replace('Handover', { id: member.id })}
      />
    </Banner>
  );
}

export default SuccessorHint;
