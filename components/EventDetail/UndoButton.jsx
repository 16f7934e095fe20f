import { scopes } from '../../common/schemas/events.js';
import { useAsk } from '../../hooks/dialog.js';
import { useUndoEvent } from '../../hooks/undoing.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import { describeDeleting, describeRestoring } from '../../utils/undoing.js';
import { Button } from '../global/index.js';
import { StatusPreview } from '../SeriesPreview/index.js';

const VERBS = {
  restore: {
    look: 'outline',
    icon: 'arrow-undo-outline',
    actionLook: 'solid',
    describe: describeRestoring,
  },
  delete: {
    look: 'warning',
    icon: 'trash-outline',
    actionLook: 'absent',
    describe: describeDeleting,
  },
};

/** Restores or deletes an event, after saying what will happen. */
function UndoButton({ event, verb, onDone }) {
  const words = useWords();
  const { t } = words;
  const ask = useAsk();
  const { undo, shown } = useUndoEvent(event.id, verb);
  const { look, icon, actionLook, describe } = VERBS[verb];

  async function begin() {
    const scope = event.seriesId
      ? await ask({
          title: t(`undoing.${verb}.which`),
          choices: optionsOf(t, `undoing.${verb}.scope`, scopes),
        })
      : 'one';
    if (scope) undo.mutate(scope, { onSuccess: onDone });
  }

  return (
    <>
      <Button
        look={look}
        icon={icon}
        label={t(`undoing.${verb}.label`)}
        busy={undo.isPending}
        onPress={() => begin()}
      />
      {shown && (
        <StatusPreview
          shown={shown}
          question={`undoing.${verb}.question`}
          lines={describe(words, shown.preview)}
          action={`undoing.${verb}.action`}
          look={actionLook}
        />
      )}
    </>
  );
}

export default UndoButton;
