import { useState } from 'react';
import { encodings } from '../../common/schemas/spreadsheets.js';
import { useWords } from '../../hooks/words.js';
import {
  Button,
  Field,
  LabelledChoices,
  Panel,
  Text,
} from '../global/index.js';

const FAMILIAR_NAMES = new Map([['macintosh', 'Mac Roman']]);

/** A CSV file's encoding, with the names that depend on it, or a workbook's sheet. */
function Source({ preview, onReread }) {
  const { t } = useWords();
  const { encoding, encodingSample = [], sheets } = preview;
  const [isFolded, setFolded] = useState(encodingSample.length > 0);
  const setting = encoding ? 'encoding' : 'sheet';
  const options = encoding
    ? [...new Set([...encodings, encoding])].map(value => ({
        value,
        label: FAMILIAR_NAMES.get(value) ?? value,
      }))
    : sheets.map(value => ({ value, label: value }));
  if (options.length === 1) return null;

  return (
    <Panel padded>
      {encodingSample.length > 0 && (
        <Field label={t('imports.encodingSample')}>
          <Text size="lead">
            {encodingSample.join(t('members.nameSeparator'))}
          </Text>
        </Field>
      )}
      {isFolded && encoding ? (
        <Button
          look="plain"
          icon="chevron-down"
          label={t('imports.otherEncoding')}
          onPress={() => setFolded(false)}
        />
      ) : (
        <LabelledChoices
          label={t(`imports.${setting}`)}
          hint={t(`imports.${setting}Hint`)}
          options={options}
          value={preview[setting]}
          onChange={value =>
            value !== preview[setting] && onReread({ [setting]: value })
          }
        />
      )}
    </Panel>
  );
}

export default Source;
