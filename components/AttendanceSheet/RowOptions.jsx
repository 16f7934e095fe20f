import { results } from '../../common/schemas/attendance.js';
import { useAsk } from '../../hooks/dialog.js';
import { useWords } from '../../hooks/words.js';
import { IconButton } from '../global/index.js';

const looks = { present: 'attend', absent: 'absent', excused: 'solid' };

/** What a tap on the row cannot say: excused, or exempt at this meeting. */
function RowOptions({ name, result, exempt, onChoose }) {
  const { t } = useWords();
  const ask = useAsk();

  const choose = async () => {
    const choice = await ask({
      title: name,
      message: t('attendance.sheet.optionsHint'),
      choices: [
        ...results.map(other => ({
          value: { result: other },
          label: t(`attendance.result.${other}`),
          look: looks[other],
        })),
        {
          value: { result, exempt: !exempt },
          label: t(`attendance.sheet.${exempt ? 'endExempt' : 'makeExempt'}`),
          look: 'outline',
        },
      ],
    });
    if (choice) onChoose(choice);
  };

  return (
    <IconButton
      icon="ellipsis-vertical"
      label={t('attendance.sheet.options', { name })}
      onPress={choose}
    />
  );
}

export default RowOptions;
