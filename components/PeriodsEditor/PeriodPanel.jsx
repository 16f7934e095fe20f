import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Button, DateField, Panel } from '../global/index.js';
import { KindField } from '../MemberEditor/index.js';

function PeriodPanel({ at, endUnknown, onRemove }) {
  const { t } = useWords();
  const title = t('membership.period', { number: at + 1 });
  const path = `periods[${at}]`;

  return (
    <View role="group" aria-label={title}>
      <Panel padded icon="calendar-outline" title={title}>
        <KindField name={`${path}.kind`} />
        <DateField name={`${path}.from`} label={t('attendance.firstDay')} />
        <DateField
          name={`${path}.to`}
          label={t('attendance.lastDay')}
          hint={t(
            endUnknown ? 'membership.unknownHint' : 'membership.openHint',
          )}
        />
        {onRemove && (
          <Button
            look="warning"
            label={t('membership.removePeriod')}
            onPress={onRemove}
          />
        )}
      </Panel>
    </View>
  );
}

export default PeriodPanel;
