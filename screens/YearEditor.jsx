import { useState } from 'react';
import { yearSeatsSchema } from '../common/schemas/seats.js';
import {
  Button,
  Form,
  PreparedHint,
  Screen,
  SubmitButton,
  Text,
  Unloaded,
} from '../components/global/index.js';
import {
  CommitteeSeats,
  Offices,
  YearHeading,
} from '../components/YearEditor/index.js';
import { useCommittees } from '../hooks/committees.js';
import { useRoster } from '../hooks/members.js';
import { useWords } from '../hooks/words.js';
import { useOfficers, useSaveYear, useYear } from '../hooks/years.js';

/** Next year's offices and committees, or this year's, saved together. */
function YearEditor({ route, navigation }) {
  const { t } = useWords();
  const isNext = route.name === 'NextYear';
  // It stays the same year, should that begin while the form is open.
  const [year] = useState(useYear(useYear().name + (isNext ? 1 : 0)));
  const officers = useOfficers(year.name);
  const committees = useCommittees(year.name);
  const { query: roster, found: people } = useRoster();
  const save = useSaveYear(year, committees.data);

  const awaited = [officers, committees, roster].find(({ data }) => !data);
  if (awaited) {
    return (
      <Screen>
        <Unloaded query={awaited} />
      </Screen>
    );
  }
  return (
    <Form
      schema={yearSeatsSchema}
      initialValues={{
        officers: officers.data,
        committees: committees.data,
      }}
      editing
      mutation={save}
      onSaved={() => navigation.goBack()}
    >
      <Screen wide query={committees} footer={<SubmitButton />}>
        <YearHeading year={year.name} planned={officers.data.nextSeatsOn} />
        {!isNext && <PreparedHint from={officers.data.nextSeatsOn} />}
        <Offices people={people} committees={committees.data} />
        <CommitteeSeats people={people} committees={committees.data} />
        <Button
          look="outline"
          icon="add"
          label={t('committees.new')}
          onPress={() =>
            navigation.navigate(
              'NewCommittee',
              isNext ? { year: year.name } : {},
            )
          }
        />
        <Text size="caption" color="muted" className="px-1">
          {t('years.retireHint')}
        </Text>
      </Screen>
    </Form>
  );
}

export default YearEditor;
