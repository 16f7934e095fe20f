import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { describeAudience } from '../../common/audienceWords.js';
import { useWords } from '../../hooks/words.js';
import { Pill, Row, Text } from '../global/index.js';

function NoticeRow({ notice }) {
  const { id, title, sentAt, correctedAt, unread, audience } = notice;
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  const day = format.fullDay(sentAt);
  return (
    <Row
      title={title}
      subtitle={
        audience !== 'club' &&
        t('notices.to', { name: describeAudience(words, 'notices', notice) })
      }
      onPress={() => navigation.navigate('NoticeDetail', { id })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        {unread && (
          <Pill tone="waiting" icon="ellipse" label={t('notices.unread')} />
        )}
        <Text color="muted">
          {correctedAt ? `${day} · ${t('notices.corrected')}` : day}
        </Text>
      </View>
    </Row>
  );
}

export default NoticeRow;
