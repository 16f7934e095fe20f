import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { linesOf } from '../../utils/seriesPreview.js';
import { Text } from '../global/index.js';

/** A meeting's before and after. */
function MeetingChanges({ meeting, inWords }) {
  const { t } = useWords();
  const lines = linesOf(meeting);
  if (lines.length === 0)
    return <Text color="muted">{t('following.stays')}</Text>;

  return lines.map(line => (
    <View key={line} className="flex-row flex-wrap items-baseline gap-x-2">
      <Text size="caption" color="muted" className="min-w-12">
        {t(`following.detail.${line}`)}
      </Text>
      <View className="shrink grow basis-label flex-row flex-wrap gap-x-1.5">
        <Text color="muted">{inWords(line, meeting.before)}</Text>
        <Text bold>→ {inWords(line, meeting.after)}</Text>
      </View>
    </View>
  ));
}

export default MeetingChanges;
