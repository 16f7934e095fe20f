import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { DateStamp, FirstFew, Panel, Row, Stamp } from '../global/index.js';
import { WithheldRow } from '../Invitations/index.js';
import DoubledMakeup from './DoubledMakeup.jsx';
import DriftingMembers from './DriftingMembers.jsx';
import MonthReportsDue from './MonthReportsDue.jsx';
import UndatedLeavers from './UndatedLeavers.jsx';

/** What waits for the secretariat, or else `empty`. */
function Todo({ todo, empty }) {
  const {
    pendingMakeups,
    oldestMakeupOn,
    meetingsToClose,
    doubledMakeups,
    monthReports,
    drifting,
    withheldInvitations = [],
    undatedLeavers = [],
    yearToPrepareFrom,
  } = todo;
  const { t, format } = useWords();
  const navigation = useNavigation();
  const lists = [
    withheldInvitations,
    meetingsToClose,
    doubledMakeups,
    monthReports,
    drifting,
    undatedLeavers,
  ];
  if (pendingMakeups + lists.flat().length === 0 && !yearToPrepareFrom)
    return empty;

  return (
    <Panel icon="flag-outline" title={t('attendance.todo.title')}>
      <FirstFew items={withheldInvitations} few={3}>
        {invitation => (
          <WithheldRow
            key={invitation.eventId ?? invitation.pollId}
            invitation={invitation}
          />
        )}
      </FirstFew>
      {pendingMakeups > 0 && (
        <Row
          leading={<Stamp icon="swap-horizontal-outline" />}
          title={t('attendance.todo.review', { count: pendingMakeups })}
          subtitle={t('attendance.todo.oldest', {
            day: format.day(oldestMakeupOn),
          })}
          onPress={() => navigation.navigate('MakeupApprovals')}
        />
      )}
      <FirstFew items={meetingsToClose} few={3}>
        {({ id, title, number, startsAt }) => (
          <Row
            key={id}
            leading={<DateStamp date={startsAt} />}
            title={t('attendance.todo.close', {
              title: format.eventName({ title, number }),
            })}
            subtitle={format.dayTime(startsAt)}
            onPress={() => navigation.navigate('Sheet', { id })}
          />
        )}
      </FirstFew>
      <MonthReportsDue reports={monthReports} />
      {drifting.length > 0 && <DriftingMembers people={drifting} />}
      <FirstFew items={doubledMakeups} few={3}>
        {double => <DoubledMakeup key={double.id} double={double} />}
      </FirstFew>
      {undatedLeavers.length > 0 && <UndatedLeavers people={undatedLeavers} />}
      {yearToPrepareFrom && (
        <Row
          leading={<DateStamp date={yearToPrepareFrom} />}
          title={t('years.prepare')}
          subtitle={t('years.todo', { date: format.date(yearToPrepareFrom) })}
          onPress={() => navigation.navigate('NextYear')}
        />
      )}
    </Panel>
  );
}

export default Todo;
