import { Screen } from '../components/global/index.js';
import {
  Doubts,
  Problems,
  Skipped,
  Source,
} from '../components/Import/index.js';
import {
  Columns,
  ImportButton,
  ImportDone,
  ImportStart,
  People,
  SeatsHint,
  Verdict,
} from '../components/RosterImport/index.js';
import { useLeaveGuard } from '../hooks/forms.js';
import { useImport } from '../hooks/imports.js';

function RosterImport() {
  const {
    file,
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
  } = useImport('/members/import');
  useLeaveGuard(
    preview?.saved === false && preview.created + preview.updated > 0,
    importing ? 'importing' : 'unsaved',
  );

  if (!preview || preview.saved) {
    return (
      <Screen>
        {preview ? (
          <ImportDone preview={preview} />
        ) : (
          <ImportStart busy={busy} error={error} onChoose={choose} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      footer={<ImportButton preview={preview} busy={busy} onImport={save} />}
    >
      <Verdict file={file} preview={preview} busy={busy} onChoose={choose} />
      <Problems problems={preview.problems} onAnswer={answer} />
      <Doubts doubts={preview.doubts} answers={answers} onAnswer={answer} />
      <SeatsHint rows={preview.rows} />
      <People preview={preview} />
      <Skipped lines={preview.skipped} onAnswer={answer} />
      <Columns columns={preview.columns} onAdjust={adjust} />
      <Source preview={preview} onReread={reread} />
    </Screen>
  );
}

export default RosterImport;
