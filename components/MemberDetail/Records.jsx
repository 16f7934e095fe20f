import { useClubFields } from '../../hooks/clubFields.js';
import { useWords } from '../../hooks/words.js';
import { valueIn } from '../../utils/clubFields.js';
import { Panel, Row } from '../global/index.js';
import LinkedText from '../global/LinkedText.jsx';

/** What only the secretariat sees of a member, as far as it is filled in. */
function Records({ member }) {
  const { t } = useWords();
  const fields = useClubFields().data ?? [];
  const filled = [
    ...['memberNumber', 'perfectSince'].map(id => ({
      id,
      name: t(`members.${id}`),
      value: member[id],
    })),
    ...fields.map(field => ({
      ...field,
      value: valueIn(member.fields, field),
    })),
  ].filter(({ value }) => value);
  if (filled.length === 0) return null;

  return (
    <Panel icon="lock-closed-outline" title={t('members.records')}>
      {filled.map(({ id, name, value }) => (
        <Row key={id} title={name}>
          <LinkedText text={String(value)} />
        </Row>
      ))}
    </Panel>
  );
}

export default Records;
