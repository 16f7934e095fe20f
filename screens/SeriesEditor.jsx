import { seriesSchema } from '../common/schemas/series.js';
import { EventBasics } from '../components/EventEditor/index.js';
import { Form, Screen } from '../components/global/index.js';
import { QuestionsField } from '../components/QuestionEditor/index.js';
import {
  SeriesDates,
  SeriesNotices,
  SeriesPattern,
} from '../components/SeriesEditor/index.js';
import { useClub } from '../hooks/account.js';
import { useToday } from '../hooks/clubTime.js';
import { useCreateSeries } from '../hooks/events.js';
import { useFirstAudience } from '../hooks/rights.js';
import { blankSeries } from '../utils/eventForm.js';

function SeriesEditor({ navigation }) {
  const today = useToday();
  const club = useClub();
  const committeeId = useFirstAudience('events.manage');
  const create = useCreateSeries();

  return (
    <Screen>
      <Form
        schema={seriesSchema}
        initialValues={blankSeries(today, committeeId, club)}
        mutation={create}
        onSaved={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
      >
        <EventBasics />
        <SeriesPattern />
        <SeriesNotices />
        <QuestionsField />
        <SeriesDates />
      </Form>
    </Screen>
  );
}

export default SeriesEditor;
