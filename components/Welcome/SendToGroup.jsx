import { useWelcomeGroup } from '../../hooks/movingIn.js';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

function SendToGroup({ group, count, look }) {
  const { t } = useWords();
  const { offer, busy } = useWelcomeGroup(group);
  return (
    <Button
      icon="send"
      look={look}
      label={t(`welcome.to.${group}`, { count })}
      busy={busy}
      onPress={offer}
    />
  );
}

export default SendToGroup;
