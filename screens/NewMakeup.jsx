import { applicationSchemaOn } from '../common/schemas/makeups.js';
import { Form, Screen, SubmitButton } from '../components/global/index.js';
import { VisitFields } from '../components/Makeups/index.js';
import { useToday } from '../hooks/clubTime.js';
import { useApplyForMakeup } from '../hooks/makeups.js';
import { useWords } from '../hooks/words.js';
import { blankVisit } from '../utils/makeupForm.js';

function NewMakeup({ navigation }) {
  const { t } = useWords();
  const today = useToday();
  const apply = useApplyForMakeup();

  return (
    <Screen>
      <Form
        schema={applicationSchemaOn(today)}
        initialValues={blankVisit(t, today)}
        mutation={apply}
        onSaved={() => navigation.popTo('Makeups')}
      >
        <VisitFields />
        <SubmitButton label={t('makeups.submit')} />
      </Form>
    </Screen>
  );
}

export default NewMakeup;
