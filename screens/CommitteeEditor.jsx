import { committeeSchema } from '../common/schemas/committees.js';
import { CommitteeFields } from '../components/CommitteeEditor/index.js';
import { Form, Screen, Unloaded } from '../components/global/index.js';
import { useCommittee, useSaveCommittee } from '../hooks/committees.js';

const BLANK = { name: '', members: [] };

function CommitteeEditor({ route, navigation }) {
  const { id, year } = route.params ?? {};
  const query = useCommittee(id, year);
  const save = useSaveCommittee(id, year);
  const committee = id ? query.data : BLANK;

  return committee ? (
    <Form
      schema={committeeSchema}
      initialValues={committee}
      editing={Boolean(id)}
      correctable={committeeSchema}
      mutation={save}
      onSaved={() => navigation.goBack()}
    >
      <CommitteeFields committee={committee} year={year} />
    </Form>
  ) : (
    <Screen>
      <Unloaded query={query} />
    </Screen>
  );
}

export default CommitteeEditor;
