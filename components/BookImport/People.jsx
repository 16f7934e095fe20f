import { LEAVE_OUT } from '../../common/importProblems.js';
import { useWords } from '../../hooks/words.js';
import { FirstFew, IconButton, Panel, Row, Text } from '../global/index.js';

function People({ people, onAnswer }) {
  const { t, format } = useWords();
  if (people.length === 0) return null;

  const notesOn = ({ name, member, isNew, exempt }) =>
    member
      ? [
          name !== member.name && t('book.writtenAs', { name }),
          exempt && t('attendance.exempt'),
        ]
      : [t(isNew ? 'book.former' : 'book.undecided')];

  return (
    <Panel
      icon="people-outline"
      title={t('book.people', { number: people.length })}
    >
      <FirstFew items={people}>
        {person => (
          <Row
            key={person.key}
            title={person.member?.name ?? person.name}
            subtitle={notesOn(person).filter(Boolean).join(' · ')}
            badge={
              person.rate !== null && (
                <Text bold>{format.rate(person.rate)}</Text>
              )
            }
            action={
              <IconButton
                icon="remove-circle-outline"
                label={t('book.leaveOut', person)}
                onPress={() => onAnswer({ [person.key]: LEAVE_OUT })}
              />
            }
          />
        )}
      </FirstFew>
    </Panel>
  );
}

export default People;
