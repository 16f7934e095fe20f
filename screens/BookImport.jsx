import {
  Dates,
  Differences,
  ImportButton,
  ImportDone,
  People,
  Rates,
  Verdict,
} from '../components/BookImport/index.js';
import { Column, Columns, Screen } from '../components/global/index.js';
import {
  Doubts,
  Problems,
  Skipped,
  Source,
  Start,
} from '../components/Import/index.js';
import { useLeaveGuard } from '../hooks/forms.js';
import { useImport } from '../hooks/imports.js';
import { verdictOf } from '../utils/bookPreview.js';

const PROMISES = {
  preview: 'eye-outline',
  quiet: 'notifications-off-outline',
  again: 'repeat-outline',
};

function BookImport() {
  const book = useImport('/attendance/import');
  const { preview, busy, choose, answer } = book;
  useLeaveGuard(
    preview?.saved === false &&
      ['questions', 'ready'].includes(verdictOf(preview)),
    book.importing ? 'importing' : 'unsaved',
  );

  if (preview?.saved) {
    return (
      <Screen>
        <ImportDone preview={preview} />
      </Screen>
    );
  }
  if (!preview) {
    return (
      <Screen>
        <Start
          topic="book"
          promises={PROMISES}
          busy={busy}
          error={book.error}
          onChoose={choose}
        />
      </Screen>
    );
  }
  return (
    <Screen
      wide
      footer={
        <ImportButton preview={preview} busy={busy} onImport={book.save} />
      }
    >
      <Columns>
        <Column>
          <Verdict
            file={book.file}
            preview={preview}
            busy={busy}
            onChoose={choose}
          />
          <Problems problems={preview.problems} />
          <Doubts
            doubts={preview.doubts}
            answers={book.answers}
            onAnswer={answer}
          />
          <Differences
            which="replaced"
            records={preview.replaced}
            all={preview.changes.recordsReplaced}
          />
          <Differences which="kept" records={preview.kept} />
        </Column>
        <Column>
          <Rates years={preview.years} />
          <People people={preview.people} onAnswer={answer} />
          <Dates dates={preview.dates} />
          <Skipped lines={preview.skipped} />
          {preview.encoding && (
            <Source preview={preview} onReread={book.reread} />
          )}
        </Column>
      </Columns>
    </Screen>
  );
}

export default BookImport;
