import { scopes } from '../../common/schemas/events.js';
import { useAsk } from '../../hooks/dialog.js';
import { useCancelEvent } from '../../hooks/events.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import { Button } from '../global/index.js';
import { StatusPreview } from '../SeriesPreview/index.js';

function CancelEvent({ event }) {
  const { t } = useWords();
  const ask = useAsk();
  const { cancel, shown } = useCancelEvent(event.id);
  const choices = event.seriesId
    ? optionsOf(t, 'series.cancel', scopes)
    : [{ value: 'one', label: t('events.cancel') }];

  async function askAndCancel() {
    const scope = await ask({
      title: t('events.cancelQuestion'),
      message: [
        t('events.cancelMessage'),
        event.number && t('numbering.givesUp'),
      ]
        .filter(Boolean)
        .join('\n\n'),
      choices: choices.map(choice => ({ ...choice, look: 'absent' })),
    });
    if (scope) cancel.mutate(scope);
  }

  return (
    <>
      <Button
        look="warning"
        label={t('events.cancel')}
        busy={cancel.isPending}
        onPress={() => askAndCancel()}
      />
      {shown && (
        <StatusPreview
          shown={shown}
          question="following.cancelQuestion"
          lines={[t('following.cancelMessage')]}
          action="following.cancelAll"
          look="absent"
        />
      )}
    </>
  );
}

export default CancelEvent;
