import { useNavigation } from '@react-navigation/native';
import { useClub } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Panel, Pill, Row, Stamp } from '../global/index.js';

/** Shown until the club has members and a meeting to come. */
function FirstSteps({ todo: { hasMembers, hasComingEvents } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { code } = useClub();

  const steps = [
    { name: 'members', screen: 'RosterImport', done: hasMembers },
    { name: 'meetings', screen: 'NewSeries', done: hasComingEvents },
  ];
  if (steps.every(({ done }) => done)) return null;

  return (
    <Panel icon="footsteps-outline" title={t('admin.firstSteps')}>
      {[...steps, { name: 'code' }].map(({ name, screen, done }, i) => (
        <Row
          key={name}
          leading={<Stamp figure={i + 1} />}
          title={t(`admin.step.${name}`)}
          subtitle={t(`admin.stepHint.${name}`, { code })}
          badge={
            done && (
              <Pill tone="good" icon="checkmark" label={t('admin.done')} />
            )
          }
          onPress={screen && (() => navigation.navigate(screen))}
        />
      ))}
    </Panel>
  );
}

export default FirstSteps;
