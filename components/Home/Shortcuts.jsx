import { useAllowed } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Panel, Tiles } from '../global/index.js';

function Shortcuts() {
  const { t } = useWords();
  const tiles = useAllowed([
    {
      icon: 'swap-horizontal-outline',
      label: t('home.makeups'),
      screen: 'Makeups',
      verb: 'meetings.attend',
    },
    { icon: 'options-outline', label: t('home.polls'), screen: 'Polls' },
    {
      icon: 'document-text-outline',
      label: t('home.documents'),
      screen: 'Documents',
    },
    { icon: 'person-outline', label: t('myPage.title'), screen: 'MyPage' },
  ]);
  return (
    <Panel>
      <Tiles tiles={tiles} />
    </Panel>
  );
}

export default Shortcuts;
