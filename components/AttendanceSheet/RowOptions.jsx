import { results } from '../../common/schemas/attendance.js';
import { useAsk } from '../../hooks/dialog.js';
import { useWords } from '../../hooks/words.js';
import { IconButton } from '../global/index.js';

const looks = { present: 'attend', absent: 'absent', excused: 'solid' };

/** What a tap on the row cannot say: excused, or exempt at this meeting. */
function RowOptions({ name, exempt, disabled, onChoose }) {
  const { t } = useWords();
  const ask = useAsk();

  const choose = async () => {
    const choice = await ask({
      title: name,
      message: t('attendance.sheet.optionsHint'),
      choices: [
        ...results.map(result => ({
          value: { result },
          label: t(`attendance.result.${result}`),
          look: looks[result],
        })),
        {
          value: { exempt: !exempt },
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
      disabled={disabled}
      onPress={choose}
    />
  );
}

export default RowOptions;
