import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';

/** The bar comes first, so that it is in view where the pressed button was. */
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
      className="gap-1 rounded-card bg-white px-4 py-3"
    >
      <View className="flex-row items-center gap-3">
        <View className="h-3 flex-1 overflow-hidden rounded-full bg-line">
          <View className="h-full bg-ink" style={{ width: `${percent}%` }} />
        </View>
        <Text bold>{`${percent}%`}</Text>
      </View>
      <Text>{label}</Text>
    </View>
  );
}

export default UploadProgress;
