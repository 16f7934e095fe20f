import { useState } from 'react';
import { entrySchemaOn } from '../../common/schemas/makeups.js';
import { shiftDate } from '../../common/time.js';
import { useToday } from '../../hooks/clubTime.js';
import { useEnterMakeup, useMakeupSuggestions } from '../../hooks/makeups.js';
import { useWords } from '../../hooks/words.js';
import { blankCard } from '../../utils/makeupForm.js';
import { DialogForm } from '../global/index.js';
import { CardFields } from '../Makeups/index.js';

/** Shows `children` until a make-up is asked for. It is one dialog, since iOS opens no second. */
function AbsenceDialog({
  member,
  meeting,
  isAbsent,
  onClose,
  heading,
  children,
}) {
  const { t } = useWords();
  const today = useToday();
  const enter = useEnterMakeup();
  const { clubs } = useMakeupSuggestions();
  const [entering, setEntering] = useState(false);
  const [lastDay] = [today, shiftDate(meeting.startsAt, 7)].sort();

  return (
    <DialogForm
      title={member.name}
      schema={entrySchemaOn(today)}
      initialValues={{
        ...blankCard(t, lastDay === today ? today : ''),
        memberId: member.memberId,
      }}
      mutation={enter}
      submit={
        entering
          ? { label: t('attendance.card.approve') }
          : {
              icon: 'swap-horizontal',
              label: t('attendance.card.enter'),
              disabled: !isAbsent,
              onPress: () => setEntering(true),
            }
      }
      onClose={onClose}
    >
      {heading}
      {entering ? (
        <CardFields clubs={clubs} lastDay={lastDay} absence={meeting} />
      ) : (
        children
      )}
    </DialogForm>
  );
}

export default AbsenceDialog;
