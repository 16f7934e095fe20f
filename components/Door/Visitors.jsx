import { useState } from 'react';
import { View } from 'react-native';
import { useCan } from '../../hooks/account.js';
import { useFromDoor } from '../../hooks/door.js';
import { useWords } from '../../hooks/words.js';
import { Button, Panel, Text } from '../global/index.js';
import VisitorEditor from './VisitorEditor.jsx';
import VisitorRow from './VisitorRow.jsx';

const NEW_VISITOR = { name: '', club: '', paid: false };

function Visitors({ event }) {
  const { t } = useWords();
  const visitors = useFromDoor(event.id, door => door.visitors);
  const mayCorrect = useCan('attendance.record');
  const [opened, open] = useState(null);
  const editable =
    event.status === 'scheduled' || (event.status === 'held' && mayCorrect);

  return (
    <Panel icon="person-add-outline" title={t('attendance.visitors.title')}>
      {visitors.map(visitor => (
        <VisitorRow
          key={visitor.id}
          event={event}
          visitor={visitor}
          onEdit={editable ? () => open(visitor) : undefined}
        />
      ))}
      {(editable || visitors.length === 0) && (
        <View className="p-3">
          {editable ? (
            <Button
              look="outline"
              label={t('attendance.visitors.add')}
              onPress={() => open(NEW_VISITOR)}
            />
          ) : (
            <Text color="muted">{t('attendance.visitors.none')}</Text>
          )}
        </View>
      )}
      {opened && (
        <VisitorEditor
          eventId={event.id}
          visitor={visitors.find(({ id }) => id === opened.id) ?? opened}
          onClose={() => open(null)}
        />
      )}
    </Panel>
  );
}

export default Visitors;
