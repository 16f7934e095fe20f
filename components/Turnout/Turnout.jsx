import { useState } from 'react';
import { View } from 'react-native';
import { results } from '../../common/schemas/attendance.js';
import { useWords } from '../../hooks/words.js';
import { allows } from '../../utils/rights.js';
import { CertificateButton } from '../Door/index.js';
import {
  Avatar,
  CountChoices,
  Panel,
  ResultPill,
  Row,
} from '../global/index.js';
import { MealsPanel } from '../Meals/index.js';
import { WriteToAttenders } from '../Notices/index.js';
import { AnswerTotals } from '../Questions/index.js';
import { ReplyExport, SearchableRows } from '../Tally/index.js';

/** Who came to a held event, which takes the place of its tally. */
function Turnout({ event }) {
  const { t } = useWords();
  const { counts, records, visitors } = event.turnout;
  const { questions, attending } = event.tally;
  const [shown, show] = useState('present');

  return (
    <>
      <Panel icon="people-outline" title={t('turnout.title')}>
        <View className="p-3">
          <CountChoices
            label={t('turnout.title')}
            options={results
              .filter(result => result in counts)
              .map(result => ({
                value: result,
                figure: counts[result],
                label: t(`attendance.result.${result}`),
              }))}
            value={shown}
            onChange={show}
          />
        </View>
        <SearchableRows
          key={shown}
          entries={records.filter(({ result }) => result === shown)}
          among={records}
        >
          {({ memberId, name, result, madeUp }) => (
            <Row
              key={memberId}
              leading={<Avatar name={name} />}
              title={name}
              badge={<ResultPill result={madeUp ? 'madeUp' : result} />}
            />
          )}
        </SearchableRows>
      </Panel>
      {visitors.length > 0 && (
        <Panel
          icon="person-add-outline"
          title={t('turnout.visitors', { visitors: visitors.length })}
        >
          {visitors.map(visitor => (
            <Row
              key={visitor.id}
              title={visitor.name}
              subtitle={visitor.club}
              action={
                allows(event, 'door.keep') && (
                  <CertificateButton eventId={event.id} visitor={visitor} />
                )
              }
            />
          ))}
        </Panel>
      )}
      <MealsPanel event={event} />
      <AnswerTotals questions={questions} people={attending} />
      {allows(event, 'notices.manage') && <WriteToAttenders event={event} />}
      <ReplyExport event={event} />
    </>
  );
}

export default Turnout;
