import { useState } from 'react';
import { useNameSearch } from '../../hooks/search.js';
import { useWords } from '../../hooks/words.js';
import {
  Banner,
  Button,
  FirstFew,
  SearchBox,
  Dialog,
} from '../global/index.js';

/** Those who joined after the meeting, any of whom can be put on its sheet. */
function LeftOut({ people, disabled, onAdd }) {
  const { t } = useWords();
  const [choosing, setChoosing] = useState(false);
  const [found, search] = useNameSearch(people);
  const count = people.length;

  const close = () => {
    setChoosing(false);
    search('');
  };
  const choose = chosen => {
    onAdd(chosen);
    close();
  };

  return (
    <Banner text={t('attendance.sheet.leftOut', { count })}>
      <Button
        look="outline"
        icon="person-add-outline"
        label={t('attendance.sheet.add')}
        disabled={disabled}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog title={t('attendance.sheet.add')} onClose={close}>
          {count > 1 && (
            <>
              <Button
                label={t('attendance.sheet.addAll', { count })}
                onPress={() => choose(people)}
              />
              <SearchBox onSearch={search} />
            </>
          )}
          <FirstFew items={found}>
            {person => (
              <Button
                key={person.memberId}
                look="outline"
                icon="add"
                label={person.name}
                onPress={() => choose([person])}
              />
            )}
          </FirstFew>
        </Dialog>
      )}
    </Banner>
  );
}

export default LeftOut;
