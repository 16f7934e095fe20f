import { markOn } from '../../common/polls.js';
import {
  answersSchema,
  firstAnswersSchema,
} from '../../common/schemas/polls.js';
import { useCan } from '../../hooks/account.js';
import { useAnswerPoll, usePollStatus } from '../../hooks/polls.js';
import { useWords } from '../../hooks/words.js';
import { withMark } from '../../utils/polls.js';
import { Banner, Button, FieldProblem, Form, Text } from '../global/index.js';
import Candidate from './Candidate.jsx';

/** A poll's dates, with the member's marks on them. */
function Ballot({ poll }) {
  const { t } = useWords();
  const answer = useAnswerPoll(poll.id);
  const status = usePollStatus(poll);
  const attends = useCan('meetings.attend');
  const canAnswer = status === 'open' && poll.inAudience;

  return (
    <Form
      schema={poll.myAnswers.length > 0 ? answersSchema : firstAnswersSchema}
      initialValues={{ answers: poll.myAnswers }}
      mutation={answer}
      guarded={canAnswer}
    >
      {({ values, errors, dirty, setFieldValue, isSubmitting, submitForm }) => (
        <>
          {status === 'open' && !canAnswer && (
            <Banner
              text={t(
                attends && poll.committeeId
                  ? 'polls.notAsked'
                  : 'polls.membersOnly',
              )}
            />
          )}
          {canAnswer && (
            <Text color="muted" className="px-1">
              {t('polls.markHint')}
            </Text>
          )}
          {poll.candidates.map(candidate => (
            <Candidate
              key={candidate.id}
              poll={poll}
              status={status}
              candidate={candidate}
              mark={markOn(
                canAnswer ? values.answers : poll.myAnswers,
                candidate,
              )}
              disabled={!canAnswer}
              onMark={mark =>
                setFieldValue(
                  'answers',
                  withMark(poll, values.answers, candidate, mark),
                )
              }
            />
          ))}
          {errors.answers && <FieldProblem text={t(errors.answers.code)} />}
          {canAnswer && (
            <Button
              label={t('polls.saveAnswers')}
              busy={isSubmitting}
              onPress={submitForm}
            />
          )}
          {canAnswer && dirty && (
            <Text color="waitingDeep" className="text-center">
              {t('events.changeUnsaved')}
            </Text>
          )}
        </>
      )}
    </Form>
  );
}

export default Ballot;
