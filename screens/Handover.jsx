import { attends } from '../common/membership.js';
import { handoverSchema } from '../common/schemas/handover.js';
import {
  Column,
  Columns,
  Form,
  Hero,
  HeroLine,
  Screen,
  SubmitButton,
} from '../components/global/index.js';
import {
  PredecessorFields,
  SuccessorFields,
} from '../components/Handover/index.js';
import { useHandOver } from '../hooks/handover.js';
import { useMember } from '../hooks/members.js';
import { useWords } from '../hooks/words.js';

function Handover({ route, navigation }) {
  const { t } = useWords();
  const { id } = route.params;
  const handOver = useHandOver(id);

  return (
    <Screen wide query={useMember(id)}>
      {predecessor => (
        <Form
          schema={handoverSchema}
          initialValues={{
            source: 'roster',
            kind: attends(predecessor) ? 'member' : 'staff',
          }}
          mutation={handOver}
          onSaved={() => navigation.goBack()}
        >
          <Hero
            eyebrow={t('members.role.secretariat')}
            title={predecessor.name}
          >
            <HeroLine icon="mail-outline">{predecessor.email}</HeroLine>
            <HeroLine>{t('handover.intro')}</HeroLine>
          </Hero>
          <Columns>
            <Column>
              <SuccessorFields predecessor={predecessor} />
            </Column>
            <Column>
              <PredecessorFields predecessor={predecessor} />
              <SubmitButton label={t('handover.preview')} />
            </Column>
          </Columns>
        </Form>
      )}
    </Screen>
  );
}

export default Handover;
