import { useMarkNeverMember } from '../../hooks/membership.js';
import { useWords } from '../../hooks/words.js';
import { Button, Panel, Text } from '../global/index.js';

function NeverMember({ member }) {
  const { t } = useWords();
  const mark = useMarkNeverMember(member);
  return (
    <Panel padded>
      <Text color="muted">{t('membership.neverHint')}</Text>
      <Button
        look="warning"
        label={t('membership.never')}
        busy={mark.isPending}
        onPress={() => mark.mutate()}
      />
    </Panel>
  );
}

export default NeverMember;
