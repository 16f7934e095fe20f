import { useState } from 'react';
import { View } from 'react-native';
import { limits } from '../../common/limits.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { keyOf, withNewChoice } from '../../utils/questionForm.js';
import { Button, FieldProblem, TextField, Toggle } from '../global/index.js';
import LabelRow from './LabelRow.jsx';

function ChoiceList({ name }) {
  const { t } = useWords();
  const { value: choices, setValue, error } = useFormField(name);
  const hasLimits = choices.some(({ limit }) => limit !== null);
  const [wantsLimits, setWantsLimits] = useState(hasLimits);
  const limited = wantsLimits || hasLimits;

  const setLimited = on => {
    setWantsLimits(on);
    if (!on) setValue(choices.map(choice => ({ ...choice, limit: null })));
  };

  return (
    <View className="gap-3 border-l-4 border-page pl-3">
      {choices.map((choice, at) => (
        <View key={keyOf(choice)} className="gap-2">
          <LabelRow
            list={name}
            at={at}
            title={t('questions.editor.choice', { number: at + 1 })}
          />
          {limited && (
            <View className="ml-6 mr-20">
              <TextField
                name={`${name}[${at}].limit`}
                label={t('questions.editor.limit', { number: at + 1 })}
                inputMode="numeric"
              />
            </View>
          )}
        </View>
      ))}
      {error && <FieldProblem text={error} />}
      {choices.length < limits.choices && (
        <Button
          look="plain"
          icon="add"
          label={t('questions.editor.addChoice')}
          onPress={() => setValue(withNewChoice(choices))}
        />
      )}
      <Toggle
        label={t('questions.editor.limited')}
        hint={limited ? t('questions.editor.limitedHint') : undefined}
        value={limited}
        onChange={setLimited}
      />
    </View>
  );
}

export default ChoiceList;
