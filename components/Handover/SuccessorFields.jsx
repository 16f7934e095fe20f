import { useFormikContext } from 'formik';
import { successorKinds } from '../../common/schemas/handover.js';
import { useFormField } from '../../hooks/forms.js';
import { useMembers } from '../../hooks/members.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import {
  ChoiceField,
  Choices,
  FieldProblem,
  Loaded,
  Panel,
  PeoplePicker,
  TextField,
} from '../global/index.js';

function SuccessorFields({ predecessor }) {
  const { t } = useWords();
  const { values, setValues } = useFormikContext();
  const { value, setValue, error } = useFormField('successorId');
  const members = useMembers();

  return (
    <Panel padded icon="person-add-outline" title={t('handover.successor')}>
      <Choices
        label={t('handover.successor')}
        options={optionsOf(t, 'handover.source', ['roster', 'new'])}
        value={values.source}
        onChange={source =>
          source !== values.source &&
          setValues({ ...values, source, successorId: null, name: null })
        }
      />
      {values.source === 'new' ? (
        <>
          <TextField name="name" label={t('members.name')} />
          <TextField name="kana" label={t('members.kana')} />
          <ChoiceField
            name="kind"
            label={t('members.kindLabel')}
            options={optionsOf(t, 'members.kind', successorKinds)}
          />
        </>
      ) : (
        <Loaded query={members}>
          {people => (
            <>
              <PeoplePicker
                people={people.filter(
                  ({ id, active }) => active && id !== predecessor.id,
                )}
                value={[value]}
                onChange={([id = null]) => setValue(id)}
                hintOf={({ position }) => position}
              />
              {error && <FieldProblem text={error} />}
            </>
          )}
        </Loaded>
      )}
    </Panel>
  );
}

export default SuccessorFields;
