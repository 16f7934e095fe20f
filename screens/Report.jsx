import { useState } from 'react';
import { UnseenMeetings } from '../components/Attendance/index.js';
import { ListScreen } from '../components/global/index.js';
import {
  ClubRate,
  MeetingFigures,
  MemberFigures,
  NothingListed,
  PeriodChoice,
  Unclosed,
  ViewChoice,
} from '../components/Report/index.js';
import { useReport, useUsualPeriods } from '../hooks/attendance.js';
import { useNameSearch } from '../hooks/search.js';

function Report({ route, navigation }) {
  const { thisYear } = useUsualPeriods();
  const { from, to } = { ...thisYear, ...route.params };
  const period = { from, to };
  const query = useReport(period);
  const [view, setView] = useState('members');
  const [members = [], search] = useNameSearch(query.data?.members);
  const lists = {
    members,
    meetings: query.data?.meetings.slice().reverse() ?? [],
    perfect: members.filter(({ perfect }) => perfect),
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
          <Unclosed report={query.data} />
          <UnseenMeetings count={query.data?.meetingsUnseen} />
          {query.data && <ClubRate report={query.data} />}
          <ViewChoice
            lists={lists}
            loaded={Boolean(query.data)}
            view={view}
            onChange={setView}
            onSearch={search}
          />
        </>
      }
      empty={<NothingListed view={view} />}
      renderItem={item =>
        item.memberId ? (
          <MemberFigures member={item} period={period} />
        ) : (
          <MeetingFigures meeting={item} />
        )
      }
    />
  );
}

export default Report;
