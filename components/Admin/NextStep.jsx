import { useNavigation } from '@react-navigation/native';
import { useTodo } from '../../hooks/attendance.js';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';
import { stepScreens } from './stepScreens.js';

/** Leads a club that is moving in to the first step that is still open `after` this one. */
function NextStep({ after }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const steps = useTodo().data?.firstSteps ?? [];
  const next = steps
    .slice(steps.findIndex(({ step }) => step === after) + 1)
    .find(({ state }) => state === 'open');
  if (!next) return null;

  return (
    <Button
      look="outline"
      icon="footsteps-outline"
      label={t('admin.next', { step: t(`admin.step.${next.step}`) })}
      onPress={() => navigation.replace(stepScreens[next.step])}
    />
  );
}

export default NextStep;
