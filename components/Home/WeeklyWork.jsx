import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { usePickDocument } from '../../hooks/documents.js';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';
import { BulletinDialog } from '../Notices/index.js';

/** The two things that the secretariat starts every week. */
function WeeklyWork({ home }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [bulletin, setBulletin] = useState(null);
  const pick = usePickDocument(setBulletin);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        small
        look="outline"
        icon="newspaper-outline"
        label={t('notices.bulletin.send')}
        onPress={() => pick.mutate()}
        className="grow"
      />
      <Button
        small
        look="outline"
        icon="swap-horizontal"
        label={t('attendance.card.enter')}
        onPress={() => navigation.navigate('MakeupEntry')}
        className="grow"
      />
      {bulletin && (
        <BulletinDialog
          file={bulletin}
          latest={home.announcements}
          onClose={() => setBulletin(null)}
        />
      )}
    </View>
  );
}

export default WeeklyWork;
