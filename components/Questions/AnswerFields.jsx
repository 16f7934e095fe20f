import { useEffect, useState } from 'react';
import { answerLines, answerTo, fits } from '../../common/questions.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { Banner, TextField } from '../global/index.js';
import ChoiceAnswer from './ChoiceAnswer.jsx';

/** A reply form's `answers`. `saved` is the reply as it stands, which may hold places. */
function AnswerFields({ questions, saved }) {
  const { t } = useWords();
  const { value, setValue, locked } = useFormField('answers', {
    label: t('questions.answers'),
    show: answers => answerLines(questions, answers),
  });
  const [outdated, setOutdated] = useState(false);

  useEffect(() => {
    const fitting = value.filter(answer => fits(questions, answer));
    if (fitting.length === value.length) return;
    setValue(fitting);
    setOutdated(true);
  }, [questions, value, setValue]);

  function setAnswer({ id }, given) {
    const others = value.filter(({ questionId }) => questionId !== id);
    setValue(given ? [...others, { questionId: id, ...given }] : others);
    setOutdated(false);
  }

  return (
    <>
      {outdated && <Banner text={t('questions.changed')} />}
      {questions.map(question =>
        question.kind === 'choice' ? (
          <ChoiceAnswer
            key={question.id}
            question={question}
            answer={answerTo(question, value)}
            saved={saved}
            disabled={locked}
            onChange={choiceId => setAnswer(question, choiceId && { choiceId })}
          />
        ) : (
          <TextField
            key={question.id}
            name={`answers[${value.indexOf(answerTo(question, value))}].number`}
            label={question.label}
            hint={t('questions.numberHint')}
            inputMode="numeric"
            onChangeText={number =>
              setAnswer(question, number.trim() && { number })
            }
          />
        ),
      )}
    </>
  );
}

export default AnswerFields;
