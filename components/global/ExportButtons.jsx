import { View } from 'react-native';
import { spreadsheetFormats } from '../../common/schemas/spreadsheets.js';
import { useExport } from '../../hooks/spreadsheets.js';
import { useWords } from '../../hooks/words.js';
import Button from './Button.jsx';
import Field from './Field.jsx';
import Panel from './Panel.jsx';

/** Downloads `path` as `name`.xlsx or `name`.csv. */
function ExportButtons({ path, name, label }) {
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
          {spreadsheetFormats.map(format => (
            <Button
              key={format}
              look="outline"
              icon="download-outline"
              label={t(`spreadsheets.formats.${format}`)}
              busy={isPending && variables.format === format}
              onPress={() => mutate({ path, name, format })}
              className="grow basis-half"
            />
          ))}
        </View>
      </Field>
    </Panel>
  );
}

export default ExportButtons;
