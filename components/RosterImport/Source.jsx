import { encodings } from '../../common/schemas/spreadsheets.js';
import { useWords } from '../../hooks/words.js';
import { LabelledChoices, Panel } from '../global/index.js';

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
      <LabelledChoices
        label={label}
        hint={t(`roster.${setting}Hint`)}
        options={values.map(value => ({ value, label: value }))}
        value={preview[setting]}
        // Either gives other headings, to be recognised afresh.
        onChange={value => onAdjust({ [setting]: value, columns: undefined })}
      />
    </Panel>
  );
}

export default Source;
