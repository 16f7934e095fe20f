import { View } from 'react-native';
import { spreadsheetFormats } from '../../common/schemas/spreadsheets.js';
import { useExport } from '../../hooks/spreadsheets.js';
import { useWords } from '../../hooks/words.js';
import Button from './Button.jsx';
import Field from './Field.jsx';
import Panel from './Panel.jsx';
import PrintButton from './PrintButton.jsx';

/** Downloads `path` as `name`.xlsx or `name`.csv, and prints any `printPath`. */
function ExportButtons({ path, printPath, name, label }) {
  const { t } = useWords();
  const { mutate, isPending, variables } = useExport();
  return (
    <Panel padded>
      <Field label={label}>
        <View
          role="group"
          aria-label={label}
          className="flex-row flex-wrap gap-2"
        >
          {printPath && <PrintButton path={printPath} className="grow" />}
          {/* Where room is short, the two files keep a line together. */}
          <View className="max-w-full grow-[2] flex-row flex-wrap gap-2">
            {spreadsheetFormats.map(format => (
              <Button
                key={format}
                look="outline"
                icon="download-outline"
                label={t(`spreadsheets.formats.${format}`)}
                busy={isPending && variables.format === format}
                onPress={() => mutate({ path, name, format })}
                className="grow"
              />
            ))}
          </View>
        </View>
      </Field>
    </Panel>
  );
}

export default ExportButtons;
