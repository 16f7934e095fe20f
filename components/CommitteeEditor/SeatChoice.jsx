import { View } from 'react-native';
import { committeeRoles } from '../../common/schemas/committees.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import { Choices, Toggle } from '../global/index.js';

/** Whether a member sits on the committee, and as what. */
function SeatChoice({ member: { id, name, position } }) {
  const { t } = useWords();
  const { value: seats, setValue } = useFormField('members');
  const seat = seats.find(({ memberId }) => memberId === id);

  const setRole = role => {
    const others = seats.filter(other => other !== seat);
    setValue(role ? [...others, { memberId: id, role }] : others);
  };

  return (
    <View className="gap-1 border-b border-page bg-white px-4 py-2">
      <Toggle
        label={name}
        hint={position}
        value={Boolean(seat)}
        onChange={seated => setRole(seated && 'member')}
      />
      {seat && (
        <Choices
          label={t('committees.roleOf', { name })}
          options={optionsOf(t, 'committees.role', committeeRoles)}
          value={seat.role}
          onChange={setRole}
        />
      )}
    </View>
  );
}

export default SeatChoice;
