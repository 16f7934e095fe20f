import { entrySchemaOn } from '../common/schemas/makeups.js';
import {
  Form,
  Panel,
  Screen,
  SubmitButton,
  ToggleField,
} from '../components/global/index.js';
import { MemberField, VisitFields } from '../components/Makeups/index.js';
import { useToday } from '../hooks/clubTime.js';
import { useEnterMakeup } from '../hooks/makeups.js';
import { useWords } from '../hooks/words.js';
import { blankVisit } from '../utils/makeupForm.js';

/** The secretariat enters a make-up that a member reported on paper or by phone. */
function MakeupEntry({ navigation }) {
  const { t } = useWords();
  const today = useToday();
  const enter = useEnterMakeup();

  return (
    <Screen>
      <Form
        schema={entrySchemaOn(today)}
        initialValues={{
          ...blankVisit(t, today),
          memberId: null,
          approve: true,
        }}
        mutation={enter}
        onSaved={({ status }) =>
          navigation.popTo('MakeupApprovals', { status })
        }
      >
        <MemberField />
        <VisitFields />
        <Panel padded>
          <ToggleField name="approve" label={t('makeups.approveNow')} />
        </Panel>
        <SubmitButton />
      </Form>
    </Screen>
  );
}

export default MakeupEntry;
