import { useState } from 'react';
import { View } from 'react-native';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { likelyClubs } from '../../utils/makeupForm.js';
import { Button, Choices, DateField, TextField } from '../global/index.js';
import CreditPreview from './CreditPreview.jsx';
import Fortnight from './Fortnight.jsx';
import VisitDetails from './VisitDetails.jsx';

/** A visit as the secretariat enters it, with the likely `clubs` and days a tap away. */
function CardFields({ clubs, lastDay, absence }) {
  const { t } = useWords();
  const visited = useFormField('visitedClub');
  const names = likelyClubs(clubs, useFormField('memberId').value);
  const [detailed, setDetailed] = useState(false);
  const details = [useFormField('meetingType'), useFormField('note')];
  if (!detailed && details.some(({ error }) => error)) setDetailed(true);

  return (
    <>
      <View className="gap-2">
        <TextField name="visitedClub" label={t('makeups.visitedClub')} />
        {names.length > 0 && (
          <Choices
            label={t('attendance.card.recentClubs')}
            options={names.map(name => ({ value: name, label: name }))}
            value={visited.value}
            disabled={visited.locked}
            onChange={visited.setValue}
          />
        )}
      </View>
      <View className="gap-2">
        <DateField name="date" label={t('makeups.date')} />
        <Fortnight lastDay={lastDay} />
      </View>
      <CreditPreview absence={absence} />
      {detailed ? (
        <VisitDetails />
      ) : (
        <Button
          small
          look="plain"
          icon="chevron-down"
          label={t('attendance.card.more')}
          onPress={() => setDetailed(true)}
          className="-my-2"
        />
      )}
    </>
  );
}

export default CardFields;
