import { useState } from 'react';
import { describeBulletin, onTheDay } from '../../common/reports/bulletin.js';
import { useClub } from '../../hooks/account.js';
import { useBulletinFigures } from '../../hooks/reports.js';
import { useWords } from '../../hooks/words.js';
import { CopyButton, Panel, Row, Text } from '../global/index.js';
import CorrectedRow from './CorrectedRow.jsx';

/** A meeting's figures or, with no `eventId`, the latest. It is not drawn until there are some. */
function BulletinPanel({ eventId }) {
  const words = useWords();
  const club = useClub();
  const { meeting, earlier, suggestedId } = useBulletinFigures(eventId) ?? {};
  // By meeting, since Home stays open from one week to the next.
  const [chosenIds, setChosenIds] = useState({});
  if (!meeting) return null;

  const say = (key, values) => words.t(`attendance.bulletin.${key}`, values);
  const withId = wanted => earlier.find(({ id }) => id === wanted);
  const corrected = withId(chosenIds[meeting.id]) ?? withId(suggestedId);
  const description = describeBulletin(words, club, { meeting, corrected });
  const figures = onTheDay(words, meeting);

  return (
    <Panel icon="newspaper-outline" title={say('panel')}>
      <Row
        title={say('dayRate', {
          day: words.format.day(meeting.startsAt),
          rate: figures.rate.text,
        })}
        subtitle={[
          say('present', figures),
          figures.visitors > 0 && say('visitors', { count: figures.visitors }),
        ]
          .filter(Boolean)
          .join(' · ')}
        action={<CopyButton small look="outline" description={description} />}
      >
        {description.notes.map(note => (
          <Text key={note} color="waitingDeep">
            {note}
          </Text>
        ))}
      </Row>
      {corrected && (
        <CorrectedRow
          meeting={corrected}
          among={earlier}
          onChoose={id => setChosenIds({ [meeting.id]: id })}
        />
      )}
    </Panel>
  );
}

export default BulletinPanel;
