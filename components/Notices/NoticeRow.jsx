import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { Pill, Row } from '../global/index.js';

function NoticeRow({ notice: { id, title, sentAt, correctedAt, unread } }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const day = format.fullDay(sentAt);
  return (
    <Row
      title={title}
      subtitle={correctedAt ? `${day} · ${t('notices.corrected')}` : day}
      badge={
        unread && (
          <Pill tone="waiting" icon="ellipse" label={t('notices.unread')} />
        )
      }
      onPress={() => navigation.navigate('NoticeDetail', { id })}
    />
  );
}

export default NoticeRow;
