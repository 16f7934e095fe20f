import { useState } from 'react';
import { entrySchemaOn } from '../common/schemas/makeups.js';
import {
  Column,
  Columns,
  Form,
  Panel,
  Screen,
  SubmitButton,
  ToggleField,
  Unloaded,
} from '../components/global/index.js';
import {
  CardFields,
  LastEntered,
  MemberField,
} from '../components/Makeups/index.js';
import { useToday } from '../hooks/clubTime.js';
import { useWide } from '../hooks/layout.js';
import { useEnterMakeup, useMakeupSuggestions } from '../hooks/makeups.js';
import { useWords } from '../hooks/words.js';
import { blankCard } from '../utils/makeupForm.js';

/** The secretariat enters the make-ups that members reported on paper or by phone, one after another. */
function MakeupEntry() {
  const { t } = useWords();
  const today = useToday();
  const enter = useEnterMakeup();
  const { absentIds, clubs, query } = useMakeupSuggestions();
  const [last, setLast] = useState(null);
  const wide = useWide();

  const saveButton = ({ approve }) => (
    <SubmitButton
      label={t(approve ? 'attendance.card.approve' : 'general.save')}
    />
  );

  return (
    <Form
      key={last?.id}
      schema={entrySchemaOn(today)}
      initialValues={blankCard(t, today)}
      mutation={enter}
      onSaved={setLast}
    >
      {({ values }) => (
        <Screen wide footer={wide && saveButton(values)}>
          {query.isLoading ? (
            <Unloaded query={query} />
          ) : (
            <Columns>
              <Column>
                {last && <LastEntered makeup={last} />}
                <MemberField absentIds={absentIds} />
              </Column>
              <Column>
                <Panel padded>
                  <CardFields clubs={clubs} lastDay={today} />
                  <ToggleField name="approve" label={t('makeups.approveNow')} />
                </Panel>
                {/* On a phone it comes after the date, which must not be saved unseen. */}
                {!wide && saveButton(values)}
              </Column>
            </Columns>
          )}
        </Screen>
      )}
    </Form>
  );
}

export default MakeupEntry;
