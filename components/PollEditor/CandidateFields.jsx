import { View } from 'react-native';
import { limits } from '../../common/limits.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { candidateAfter } from '../../utils/pollForm.js';
import {
  Button,
  DateField,
  FieldProblem,
  IconButton,
  Panel,
  Text,
} from '../global/index.js';

function CandidateFields() {
  const { t } = useWords();
  const { value: candidates, setValue, error } = useFormField('candidates');

  return (
    <Panel padded icon="calendar-outline" title={t('polls.candidates')}>
      {candidates.map((candidate, i) => (
        <View key={candidate.key}>
          <DateField
            mode="dateTime"
            name={`candidates[${i}].startsAt`}
            label={t('polls.candidate', { number: i + 1 })}
          />
          {candidates.length > limits.fewestCandidates && (
            <View className="absolute -right-3 -top-4">
              <IconButton
                icon="trash-outline"
                color="absent"
                label={t('polls.removeCandidate', { number: i + 1 })}
                onPress={() =>
                  setValue(candidates.filter(other => other !== candidate))
                }
              />
            </View>
          )}
        </View>
      ))}
      {error && <FieldProblem text={error} />}
      {candidates.length < limits.candidates ? (
        <Button
          look="outline"
          icon="add"
          label={t('polls.addCandidate')}
          onPress={() =>
            setValue([...candidates, candidateAfter(candidates.at(-1))])
          }
        />
      ) : (
        <Text color="muted">
          {t('polls.mostCandidates', { max: limits.candidates })}
        </Text>
      )}
    </Panel>
  );
}

export default CandidateFields;
