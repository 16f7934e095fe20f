import { useState } from 'react';
import { labelled } from '../../common/questions.js';
import { subjectOf } from '../../common/schemas/questions.js';
import { useWords } from '../../hooks/words.js';
import { Button, Dialog, LabelledChoices, Text } from '../global/index.js';

/** What an edit will do to members' answers. Only its editor knows what a rewording means. */
function AnswerEffects({ asked: { effects, decide, back } }) {
  const { t } = useWords();
  const [keeps, setKeeps] = useState({});
  const keepOf = effect => keeps[subjectOf(effect)];
  const rewordings = effects.filter(({ change }) => change === 'reworded');

  function inWords({ change, question, choice, to, count }) {
    const named = label =>
      choice ? labelled({ label: question }, label) : label;
    return t(`questions.effects.${change}`, {
      name: named(choice ?? question),
      to: change === 'reworded' ? named(to) : to,
      answers: t('questions.effects.answers', { count }),
    });
  }

  const save = () => {
    const bySubject = new Map(effects.map(one => [subjectOf(one), one]));
    decide(
      [...bySubject].map(([subject, { question, choice }]) => ({
        question,
        choice,
        keep: keeps[subject],
      })),
    );
  };

  return (
    <Dialog title={t('questions.effects.title')} onClose={back}>
      {effects.map(effect =>
        rewordings.includes(effect) ? (
          <LabelledChoices
            key={inWords(effect)}
            stacked
            label={inWords(effect)}
            options={[
              { value: true, label: t('questions.effects.keep') },
              { value: false, label: t('questions.effects.clear') },
            ]}
            value={keepOf(effect)}
            onChange={keep => setKeeps({ ...keeps, [subjectOf(effect)]: keep })}
          />
        ) : (
          <Text key={inWords(effect)} bold>
            {inWords(effect)}
          </Text>
        ),
      )}
      {effects.some(one => one.change !== 'limit' && !keepOf(one)) && (
        <Text color="muted">{t('questions.effects.afterwards')}</Text>
      )}
      <Button
        label={t('questions.effects.save')}
        disabled={rewordings.some(effect => keepOf(effect) === undefined)}
        onPress={save}
      />
    </Dialog>
  );
}

export default AnswerEffects;
