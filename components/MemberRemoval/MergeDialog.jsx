import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { agreeOn, describePerson, describeMerge } from '../../utils/merging.js';
import { Banner, Button, Dialog, Text } from '../global/index.js';
import Consequences from './Consequences.jsx';

function MergeDialog({ merge }) {
  const words = useWords();
  const { t } = words;
  const { kept, duplicate } = merge.whom;
  const entries = [
    { person: kept, fate: t('merging.stays'), color: 'attendDeep' },
    { person: duplicate, fate: t('merging.goes'), color: 'absentDeep' },
  ];

  return (
    <Dialog
      title={t(merge.isRefused ? 'merging.refused' : 'merging.question')}
      onClose={merge.back}
    >
      {entries.map(({ person, fate, color }) => (
        <View
          key={fate}
          role="group"
          aria-label={fate}
          className="rounded-control bg-page px-4 py-3"
        >
          <Text bold color={color}>
            {fate}
          </Text>
          <Text bold size="lead">
            {person.name}
          </Text>
          <Text color="muted">{describePerson(words, person)}</Text>
        </View>
      ))}
      <Button
        look="outline"
        icon="swap-vertical"
        label={t('merging.swap')}
        disabled={merge.isSaving}
        onPress={() => merge.consider({ kept: duplicate, duplicate: kept })}
      />
      {!agreeOn('name', kept, duplicate) && (
        <Banner text={t('merging.namesDiffer')} />
      )}
      <Consequences
        removal={merge}
        describe={describeMerge}
        action={t('merging.action')}
      />
    </Dialog>
  );
}

export default MergeDialog;
