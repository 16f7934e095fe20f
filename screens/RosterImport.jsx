import { Column, Columns, Screen } from '../components/global/index.js';
import {
  Doubts,
  Problems,
  Skipped,
  Source,
  Start,
} from '../components/Import/index.js';
import {
  Columns as FileColumns,
  Ending,
  ImportButton,
  ImportDone,
  Missing,
  People,
  SeatsYear,
  Verdict,
} from '../components/RosterImport/index.js';
import { useLeaveGuard } from '../hooks/forms.js';
import { useImport } from '../hooks/imports.js';
import { verdictOf } from '../utils/rosterPreview.js';

const PROMISES = {
  preview: 'eye-outline',
  blanks: 'shield-checkmark-outline',
  roles: 'lock-closed-outline',
};

function RosterImport() {
  const {
    file,
    options,
    answers,
    preview,
    busy,
    importing,
    error,
    choose,
    adjust,
    answer,
    reread,
    save,
  } = useImport('/members/import', { keepColumns: true });
  useLeaveGuard(
    preview?.saved === false &&
      (verdictOf(preview) === 'ready' ||
        preview.created + preview.updated > 0 ||
        Object.keys(answers).length > 0),
    importing ? 'importing' : 'unsaved',
  );

  if (!preview || preview.saved) {
    return (
      <Screen>
        {preview ? (
          <ImportDone preview={preview} />
        ) : (
          <Start
            topic="roster"
            promises={PROMISES}
            busy={busy}
            error={error}
            onChoose={choose}
          />
        )}
      </Screen>
    );
  }

  const source = <Source preview={preview} onReread={reread} />;
  // Names that may be misread are the first thing to check.
  const sourceLeads = preview.encodingSample?.length > 0;
  return (
    <Screen
      wide
      footer={<ImportButton preview={preview} busy={busy} onImport={save} />}
    >
      <Columns>
        <Column>
          <Verdict
            file={file}
            preview={preview}
            busy={busy}
            onChoose={choose}
          />
          {sourceLeads && source}
          <Problems problems={preview.problems} onAnswer={answer} />
          <Doubts doubts={preview.doubts} answers={answers} onAnswer={answer} />
          <SeatsYear preview={preview} year={options.year} onAdjust={adjust} />
          <Ending seats={preview.ending} />
        </Column>
        <Column>
          <People preview={preview} onAnswer={answer} />
          <Missing members={preview.missing} />
          <Skipped lines={preview.skipped} onAnswer={answer} />
          <FileColumns
            columns={preview.columns}
            keepColumns={options.keepColumns}
            onAdjust={adjust}
            onAnswer={answer}
          />
          {!sourceLeads && source}
        </Column>
      </Columns>
    </Screen>
  );
}

export default RosterImport;
