import { useState } from 'react';
import {
  CommitteeRow,
  ManageYears,
  Officers,
  RetiredCommittees,
  YearChoice,
} from '../components/Committees/index.js';
import { Button, Empty, ListScreen } from '../components/global/index.js';
import { useCan } from '../hooks/account.js';
import { useCommittees } from '../hooks/committees.js';
import { useWords } from '../hooks/words.js';

function Committees({ navigation }) {
  const { t } = useWords();
  const [year, setYear] = useState();
  const canManage = useCan('committees.manage');
  const managesThisYear = canManage && !year;

  return (
    <ListScreen
      wide
      cellWidth={440}
      query={useCommittees(year)}
      header={
        <>
          {canManage && <ManageYears />}
          <YearChoice year={year} onChange={setYear} />
          <Officers year={year} />
        </>
      }
      empty={
        <Empty
          icon="git-network-outline"
          title={t('committees.none')}
          hint={t('committees.noneHint')}
        />
      }
      renderItem={committee => (
        <CommitteeRow committee={committee} year={year} />
      )}
      after={managesThisYear && <RetiredCommittees />}
      footer={
        managesThisYear && (
          <Button
            icon="add"
            label={t('committees.new')}
            onPress={() => navigation.navigate('NewCommittee')}
          />
        )
      }
    />
  );
}

export default Committees;
