import { Screen } from '../components/global/index.js';
import {
  Columns,
  DateQuestion,
  ImportButton,
  ImportDone,
  ImportStart,
  Lines,
  People,
  SeatsHint,
  Source,
  Verdict,
} from '../components/RosterImport/index.js';
import { useLeaveGuard } from '../hooks/forms.js';
import { useRosterImport } from '../hooks/spreadsheets.js';

function RosterImport() {
  const {
    file,
    options,
    preview,
    busy,
    importing,
    error,
    choose,
    adjust,
    save,
  } = useRosterImport();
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
      <DateQuestion
        question={preview.dateQuestion}
        answer={options.dateOrder}
        onAdjust={adjust}
      />
      <Lines kind="problems" lines={preview.problems} />
      <SeatsHint rows={preview.rows} />
      <People preview={preview} />
      <Lines kind="skipped" lines={preview.skipped} />
      <Columns columns={preview.columns} onAdjust={adjust} />
      <Source preview={preview} onAdjust={adjust} />
    </Screen>
  );
}

export default RosterImport;
