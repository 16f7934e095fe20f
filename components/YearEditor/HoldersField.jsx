import { useState } from 'react';
import { View } from 'react-native';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { Button, PeoplePicker, Text, Toggle } from '../global/index.js';

function HoldersField({ people, posts, isForMany }) {
  const { t } = useWords();
  const { value, setValue } = useFormField('memberIds');
  const [shared, setShared] = useState(false);

  return (
    <>
      {isForMany ? (
        <View className="-my-2 flex-row flex-wrap items-center justify-between">
          <Text aria-live="polite">
            {t('years.chosen', { count: value.length })}
          </Text>
          <Button
            look="plain"
            label={t('years.clear')}
            onPress={() => setValue([])}
          />
        </View>
      ) : (
        <Toggle
          label={t('years.several')}
          value={shared}
          onChange={setShared}
        />
      )}
      <PeoplePicker
        people={people}
        value={value}
        onChange={setValue}
        several={isForMany || shared}
        hintOf={({ id }) => posts.get(id)?.join(t('members.nameSeparator'))}
      />
    </>
  );
}

export default HoldersField;
