import { useState } from 'react';
import {
  CountChoices,
  ListScreen,
  SearchBox,
} from '../components/global/index.js';
import {
  ClubRate,
  MeetingFigures,
  MemberFigures,
  NothingListed,
  PeriodChoice,
} from '../components/Report/index.js';
import { useReport, useUsualPeriods } from '../hooks/attendance.js';
import { useNameSearch } from '../hooks/search.js';
import { useWords } from '../hooks/words.js';

function Report({ route, navigation }) {
  const { t } = useWords();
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
          {query.data && <ClubRate report={query.data} />}
          <CountChoices
            label={t('attendance.report.view')}
            options={Object.entries(lists).map(([value, items]) => ({
              value,
              figure: query.data ? items.length : '—',
              label: t(`attendance.report.views.${value}`),
            }))}
            value={view}
            onChange={next => {
              setView(next);
              if (next === 'meetings') search('');
            }}
          />
          {view !== 'meetings' && <SearchBox onSearch={search} />}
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
