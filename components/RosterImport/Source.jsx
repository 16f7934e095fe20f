import { encodings } from '../../common/schemas/spreadsheets.js';
import { useWords } from '../../hooks/words.js';
import { Choices, Field, Panel } from '../global/index.js';

/** A CSV file's encoding, or a workbook's sheet. */
function Source({ preview, onAdjust }) {
  const { t } = useWords();
  const [setting, values] = preview.encoding
    ? ['encoding', [...new Set([...encodings, preview.encoding])]]
    : ['sheet', preview.sheets];
  if (values.length === 1) return null;

  const label = t(`roster.${setting}`);
  return (
    <Panel padded>
      <Field label={label} hint={t(`roster.${setting}Hint`)}>
        <Choices
          label={label}
          options={values.map(value => ({ value, label: value }))}
          value={preview[setting]}
          // Either gives other headings, to be recognised afresh.
          onChange={value => onAdjust({ [setting]: value, columns: undefined })}
        />
      </Field>
    </Panel>
  );
}

export default Source;
