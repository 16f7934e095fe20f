import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Pill, Row, Text } from '../global/index.js';

function NoticeRow({ notice: { id, title, sentAt, correctedAt, unread } }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const day = format.fullDay(sentAt);
  return (
    <Row
      title={title}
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
