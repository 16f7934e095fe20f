import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';

function UploadProgress({ progress }) {
  const { t } = useWords();
  if (!progress) return null;

  const label = t('documents.uploading', { name: progress.name });
  const percent = Math.floor(progress.fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2 rounded-card bg-white p-4"
    >
      <View className="flex-row gap-3">
        <Text numberOfLines={2} className="flex-1">
          {label}
        </Text>
        <Text bold>{`${percent}%`}</Text>
      </View>
      <View className="h-3 overflow-hidden rounded-full bg-line">
        <View className="h-full bg-ink" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

export default UploadProgress;
