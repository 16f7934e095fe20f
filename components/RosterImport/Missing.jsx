import { useToldApart } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { FirstFew, MemberRow, Panel, Text } from '../global/index.js';

function Missing({ members }) {
  const { t } = useWords();
  const named = useToldApart(members);
  if (members.length === 0) return null;
  return (
    <Panel
      icon="search-outline"
      title={t('roster.missing', { number: members.length })}
    >
      <Text color="muted" className="px-4 pt-3">
        {t('roster.missingHint')}
      </Text>
      <FirstFew items={named}>
        {({ memberId, name }) => (
          <MemberRow key={memberId} id={memberId} name={name} />
        )}
      </FirstFew>
    </Panel>
  );
}

export default Missing;
