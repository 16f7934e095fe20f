import { useWords } from '../../hooks/words.js';
import { Panel, Tiles } from '../global/index.js';

function Shortcuts() {
  const { t } = useWords();
  return (
    <Panel>
      <Tiles
        tiles={[
          {
            icon: 'swap-horizontal-outline',
            label: t('home.makeups'),
            screen: 'Makeups',
          },
          { icon: 'options-outline', label: t('home.polls'), screen: 'Polls' },
          {
            icon: 'document-text-outline',
            label: t('home.documents'),
            screen: 'Documents',
          },
          {
            icon: 'person-outline',
            label: t('myPage.title'),
            screen: 'MyPage',
          },
        ]}
      />
    </Panel>
  );
}

export default Shortcuts;
