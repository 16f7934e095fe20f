import { useState } from 'react';
import { withNextNumber } from '../common/schemas/numbering.js';
import { seriesSchema } from '../common/schemas/series.js';
import { EventBasics } from '../components/EventEditor/index.js';
import {
  Column,
  Columns,
  Form,
  Loaded,
  Screen,
} from '../components/global/index.js';
import { QuestionsField } from '../components/QuestionEditor/index.js';
import {
  SeriesDates,
  SeriesNotices,
  SeriesPattern,
} from '../components/SeriesEditor/index.js';
import { useClub } from '../hooks/account.js';
import { useToday } from '../hooks/clubTime.js';
import { useCreateSeries } from '../hooks/events.js';
import { useSavedHome } from '../hooks/home.js';
import { useHolidays } from '../hooks/planning.js';
import { useFirstAudience } from '../hooks/rights.js';
import { blankSeries } from '../utils/eventForm.js';

const schema = withNextNumber(seriesSchema).shape({
  tickedHolidays: seriesSchema.fields.skipDates,
});

function SeriesEditor({ navigation }) {
  const today = useToday();
  const club = useClub();
  const committeeId = useFirstAudience('events.manage');
  // As it was on opening, or the day could change under its user.
  const [nextMeeting] = useState(useSavedHome()?.nextMeeting);
  const holidays = useHolidays();
  const create = useCreateSeries(holidays.data);

  return (
    <Screen wide>
      <Form
        schema={schema}
        initialValues={blankSeries(today, committeeId, club, nextMeeting)}
        mutation={create}
        onSaved={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
      >
        <Columns>
          <Column>
            <EventBasics />
          </Column>
          <Column>
            <SeriesPattern />
          </Column>
        </Columns>
        <Columns>
          <Column>
            <SeriesNotices />
          </Column>
          <Column>
            <QuestionsField />
          </Column>
        </Columns>
        <Loaded query={holidays}>
          {data => <SeriesDates holidays={data} />}
        </Loaded>
      </Form>
    </Screen>
  );
}

export default SeriesEditor;
