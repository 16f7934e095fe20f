import { pollDetailsSchema, pollSchema } from '../common/schemas/polls.js';
import {
  Banner,
  Column,
  Columns,
  EditorScreen,
  Form,
  SubmitButton,
} from '../components/global/index.js';
import { CandidateFields, PollFields } from '../components/PollEditor/index.js';
import { useToday } from '../hooks/clubTime.js';
import { usePoll, useSavePoll } from '../hooks/polls.js';
import { useFirstAudience } from '../hooks/rights.js';
import { useWords } from '../hooks/words.js';
import { blankPoll, pollToForm } from '../utils/pollForm.js';

function PollEditor({ route, navigation }) {
  const id = route.params?.id;
  const { t } = useWords();
  const today = useToday();
  const committeeId = useFirstAudience('polls.manage');
  const save = useSavePoll(id);

  return (
    <EditorScreen wide={!id} id={id} query={usePoll(id)} verb="polls.manage">
      {poll => (
        <Form
          schema={poll ? pollDetailsSchema : pollSchema}
          initialValues={
            poll ? pollToForm(poll) : blankPoll(today, committeeId)
          }
          editing={Boolean(poll)}
          correctable={pollDetailsSchema}
          mutation={save}
          onSaved={saved => navigation.popTo('PollDetail', { id: saved.id })}
        >
          <Columns>
            <Column>
              <PollFields sent={Boolean(poll)} />
            </Column>
            <Column>
              {!poll && (
                <>
                  <CandidateFields />
                  <Banner text={t('polls.sendHint')} />
                </>
              )}
              <SubmitButton label={t(poll ? 'general.save' : 'polls.send')} />
            </Column>
          </Columns>
        </Form>
      )}
    </EditorScreen>
  );
}

export default PollEditor;
