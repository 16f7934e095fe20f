import { useState } from 'react';
import { makeupStatuses } from '../common/schemas/makeups.js';
import {
  Button,
  Choices,
  Empty,
  ListScreen,
} from '../components/global/index.js';
import {
  Decide,
  MakeupRow,
  OpenSheet,
  Rejection,
  Reopen,
} from '../components/Makeups/index.js';
import { useMakeups } from '../hooks/makeups.js';
import { useWords } from '../hooks/words.js';
import { optionsOf } from '../utils/options.js';

function MakeupApprovals({ route, navigation }) {
  const { status = 'pending' } = route.params ?? {};
  const { t } = useWords();
  const [rejecting, setRejecting] = useState(null);

  function buttonsFor(makeup) {
    if (makeup.sourceEvent) return <OpenSheet event={makeup.sourceEvent} />;
    return makeup.status === 'pending' ? (
      <Decide key={makeup.id} makeup={makeup} onReject={setRejecting} />
    ) : (
      <Reopen key={makeup.id} makeup={makeup} />
    );
  }

  return (
    <>
      <ListScreen
        wide
        cellWidth={320}
        query={useMakeups({ scope: 'club', status })}
        header={
          <Choices
            label={t('makeups.show')}
            options={optionsOf(t, 'makeups.status', makeupStatuses)}
            value={status}
            onChange={value => navigation.setParams({ status: value })}
          />
        }
        empty={
          <Empty
            icon="checkmark-done-outline"
            title={t(`makeups.noneWith.${status}`)}
            hint={t('makeups.noneWithHint')}
          />
        }
        renderItem={makeup => (
          <MakeupRow named makeup={makeup}>
            {buttonsFor(makeup)}
          </MakeupRow>
        )}
        footer={
          <Button
            look="outline"
            icon="add"
            label={t('makeups.enter')}
            onPress={() => navigation.navigate('MakeupEntry')}
          />
        }
      />
      {rejecting && (
        <Rejection makeup={rejecting} onClose={() => setRejecting(null)} />
      )}
    </>
  );
}

export default MakeupApprovals;
