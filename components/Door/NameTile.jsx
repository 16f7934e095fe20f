import { memo } from 'react';
import { View } from 'react-native';
import { expectationOf } from '../../common/expectation.js';
import { useConfirm } from '../../hooks/dialog.js';
import { usePerson } from '../../hooks/door.js';
import { useWords } from '../../hooks/words.js';
import { takeTap } from '../../services/doorTaps.js';
import { Checkable, Icon, Text } from '../global/index.js';
import TileAnswers from './TileAnswers.jsx';

const COMING = { box: 'border-ink bg-white', name: 'ink', note: 'muted' };
const AWAY = { box: 'border-dashed border-edge', name: 'ink', note: 'muted' };

const looks = {
  arrived: { box: 'border-attend bg-attend', name: 'white', note: 'white' },
  expected: COMING,
  assumed: COMING,
  absent: AWAY,
  noReply: AWAY,
};

/** Listens to its own person alone, so a tap draws this tile and no other. */
function NameTile({ event, memberId, name, columns }) {
  const { t, format } = useWords();
  const confirm = useConfirm();
  const person = usePerson(event.id, memberId);
  if (!person) return null;

  const { arrived, arrivedAt, arrivedVia, guests, waits } = person;
  const state = arrived ? 'arrived' : expectationOf(person);
  const look = looks[state];
  const time = arrived && format.time(arrivedAt);

  // Undoing asks, since a shaky hand or another door may have got here just before.
  const askToUndo = () =>
    confirm({
      title: t('attendance.door.undoQuestion', { name }),
      message: t(`attendance.door.arrivedBy.${arrivedVia}`, { time }),
      action: t('attendance.door.undo'),
    });

  const press = async () => {
    if (!arrived || (await askToUndo()))
      takeTap(event, { memberId, name }, !arrived);
  };

  return (
    <View className="p-1" style={{ width: `${100 / columns}%` }}>
      <Checkable
        checked={arrived}
        disabled={event.status !== 'scheduled'}
        onPress={press}
        className={`min-h-16 grow justify-center rounded-control border-2 px-3 py-2 active:opacity-70 ${look.box}`}
      >
        <Text bold color={look.name}>
          {name}
        </Text>
        <View className="flex-row items-center gap-1">
          {arrived && <Icon name="checkmark-circle" color="white" size={16} />}
          <Text size="caption" color={look.note} className="flex-1">
            {arrived ? time : t(`attendance.door.state.${state}`)}
          </Text>
          {waits && (
            <View role="img" aria-label={t('attendance.door.notSent')}>
              <Icon name="cloud-upload-outline" color={look.note} size={16} />
            </View>
          )}
        </View>
        {guests > 0 && (
          <Text size="caption" bold color={look.name}>
            {t('tally.guests', { count: guests })}
          </Text>
        )}
        {person.answers && (
          <TileAnswers eventId={event.id} person={person} color={look.name} />
        )}
      </Checkable>
    </View>
  );
}

export default memo(NameTile);
