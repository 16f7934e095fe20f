import { useWords } from '../../hooks/words.js';
import { Panel } from '../global/index.js';
import FirstAccount from './FirstAccount.jsx';
import FirstStep from './FirstStep.jsx';

/** Shown until each step of moving in is done or skipped. */
function FirstSteps({ todo: { firstSteps, kindToConfirm } }) {
  const { t } = useWords();
  const next = firstSteps.find(({ state }) => state === 'open');
  if (!next) return null;

  return (
    <Panel icon="footsteps-outline" title={t('admin.firstSteps')}>
      {firstSteps.map(({ step, state }, i) =>
        step === 'account' && kindToConfirm ? (
          <FirstAccount key={step} number={i + 1} person={kindToConfirm} />
        ) : (
          <FirstStep
            key={step}
            number={i + 1}
            step={step}
            state={state}
            isNext={step === next.step}
          />
        ),
      )}
    </Panel>
  );
}

export default FirstSteps;
