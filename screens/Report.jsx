import { useState } from 'react';
import { perfectAmong } from '../common/reports/attendance.js';
import { UnseenMeetings } from '../components/Attendance/index.js';
import { Column, Columns, ListScreen } from '../components/global/index.js';
import {
  ClubRate,
  DriftingRow,
  MeetingFigures,
  MemberFigures,
  NothingListed,
  PeriodChoice,
  RateChart,
  Unclosed,
  ViewChoice,
} from '../components/Report/index.js';
import { useUsualPeriods } from '../hooks/attendance.js';
import { useReport } from '../hooks/reports.js';
import { useNameSearch } from '../hooks/search.js';

function Report({ route, navigation }) {
  const { thisYear } = useUsualPeriods();
  const { from, to } = { ...thisYear, ...route.params };
  const period = { from, to };
  const query = useReport(period);
  const report = query.data;
  const [view, setView] = useState('members');
  const [members = [], search] = useNameSearch(report?.members);
  const [drifting = [], searchDrifting] = useNameSearch(report?.drifting);
  const lists = {
    members,
    meetings: report?.meetings.slice().reverse() ?? [],
    perfect: perfectAmong(members),
    drifting,
  };

  const renderItem = item => {
    if (view === 'meetings') return <MeetingFigures meeting={item} />;
    if (view === 'drifting') return <DriftingRow member={item} />;
    return <MemberFigures member={item} period={period} />;
  };

  return (
    <ListScreen
      wide
      query={query}
      items={lists[view]}
      keyOf={item => item.memberId ?? item.id}
      header={
        <>
          <PeriodChoice period={period} onChange={navigation.setParams} />
          <Unclosed report={report} />
          <UnseenMeetings count={report?.meetingsUnseen} />
          <Columns>
            <Column>{report && <ClubRate report={report} />}</Column>
            <Column share="most">
              {report?.months.length > 1 && (
                <RateChart months={report.months} />
              )}
              <ViewChoice
                lists={lists}
                loaded={Boolean(report)}
                view={view}
                onChange={setView}
                onSearch={typed => {
                  search(typed);
                  searchDrifting(typed);
                }}
              />
            </Column>
          </Columns>
        </>
      }
      empty={<NothingListed view={view} />}
      renderItem={renderItem}
    />
  );
}

export default Report;
