import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { optionalSteps } from '../../common/schemas/movingIn.js';
import { useSkipStep } from '../../hooks/movingIn.js';
import { useWords } from '../../hooks/words.js';
import { Button, Pill, Row, Stamp } from '../global/index.js';
import { stepScreens } from './stepScreens.js';

const pills = { done: { tone: 'good', icon: 'checkmark' }, skipped: {} };

/** Only the next step offers to be skipped. One that was can still be opened and taken. */
function FirstStep({ number, step, state, isNext }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const skip = useSkipStep();
  const screen = stepScreens[step];
  const pill = pills[state];
  return (
    <>
      <Row
        leading={<Stamp figure={number} />}
        title={t(`admin.step.${step}`)}
        subtitle={state === 'open' && t(`admin.stepHint.${step}`)}
        badge={
          pill && (
            <Pill
              tone={pill.tone}
              icon={pill.icon}
              label={t(`admin.${state}`)}
            />
          )
        }
        onPress={screen && (() => navigation.navigate(screen))}
      />
      {isNext && optionalSteps.includes(step) && (
        <View className="items-end border-b border-page px-1">
          <Button
            small
            look="plain"
            icon="play-skip-forward-outline"
            label={t('admin.skip', { number })}
            busy={skip.isPending}
            onPress={() => skip.mutate(step)}
          />
        </View>
      )}
    </>
  );
}

export default FirstStep;
