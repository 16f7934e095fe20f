import { useState } from 'react';
import { useFieldWording } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import Button from './Button.jsx';
import LabelledChoices from './LabelledChoices.jsx';
import Text from './Text.jsx';

/** Both values of each field that someone else changed too. Neither is chosen beforehand. */
function FormClashes({ clashes, choose }) {
  const { t } = useWords();
  const wordingOf = useFieldWording();
  const [sides, setSides] = useState({});
  const valuesBy = sideOf =>
    Object.fromEntries(clashes.map(one => [one.name, one[sideOf(one)]]));

  return (
    <>
      <Text>{t('forms.clashMessage')}</Text>
      {clashes.map(({ name, mine, theirs }) => {
        const { label, show } = wordingOf(name);
        const option = (side, value, other) => ({
          value: side,
          label: t(`forms.${side}`, { value: show(value, other) }),
        });
        return (
          <LabelledChoices
            key={name}
            stacked
            label={label}
            options={[
              option('theirs', theirs, mine),
              option('mine', mine, theirs),
            ]}
            value={sides[name]}
            onChange={side => setSides({ ...sides, [name]: side })}
          />
        );
      })}
      <Button
        label={t('forms.saveChoice')}
        disabled={clashes.some(({ name }) => !sides[name])}
        onPress={() =>
          choose(
            valuesBy(() => 'stored'),
            valuesBy(({ name }) => sides[name]),
          )
        }
      />
    </>
  );
}

export default FormClashes;
