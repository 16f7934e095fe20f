import { memberSchema } from '../common/schemas/members.js';
import {
  EditorScreen,
  Form,
  SubmitButton,
} from '../components/global/index.js';
import { Activation, MemberFields } from '../components/MemberEditor/index.js';
import { useToday } from '../hooks/clubTime.js';
import { useMember, useSaveMember } from '../hooks/members.js';

const schema = memberSchema.omit(['active', 'leftOn', 'rejoinedOn']);

function MemberEditor({ route, navigation }) {
  const id = route.params?.id;
  const today = useToday();
  const save = useSaveMember(id);
  const blank = {
    name: '',
    kind: 'member',
    role: 'member',
    exemptFromAttendance: false,
    usuallyAbsent: false,
    joinedOn: today,
    fields: [],
  };

  return (
    <EditorScreen wide id={id} query={useMember(id)}>
      {member => (
        <Form
          schema={schema}
          initialValues={member ?? blank}
          editing={Boolean(member)}
          correctable={schema}
          mutation={save}
          onSaved={() => navigation.goBack()}
        >
          <MemberFields member={member} />
          <SubmitButton />
          {member && <Activation member={member} />}
        </Form>
      )}
    </EditorScreen>
  );
}

export default MemberEditor;
