import { ActivityIndicator, View } from 'react-native';
import { palette } from '../../common/palette.js';
import { useWords } from '../../hooks/words.js';
import { useWorksUnderWay } from '../../hooks/works.js';
import Button from './Button.jsx';
import Text from './Text.jsx';

/** How far the oldest long work is, with a way to stop it. Any others follow it. */
function WorkProgress({ className = '' }) {
  const { t } = useWords();
  const [work] = useWorksUnderWay();
  if (!work) return null;

  const { name, stage, fraction = null, stop } = work;
  const label = t(`work.stages.${stage}`, { name: name ?? t('work.print') });
  const percent = fraction === null ? undefined : Math.floor(fraction * 100);
  return (
    <View className={`bg-white ${className}`}>
      <View className="w-full max-w-column flex-row items-center gap-3 self-center">
        {fraction === null && (
          <ActivityIndicator color={palette.ink} aria-hidden />
        )}
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="flex-1 gap-1"
        >
          <Text numberOfLines={3}>{label}</Text>
          {fraction !== null && (
            <View className="flex-row items-center gap-3">
              <View className="h-3 flex-1 overflow-hidden rounded-full bg-line">
                <View
                  className="h-full bg-ink"
                  style={{ width: `${percent}%` }}
                />
              </View>
              <Text bold>{`${percent}%`}</Text>
            </View>
          )}
        </View>
        <Button small look="outline" label={t('work.stop')} onPress={stop} />
      </View>
    </View>
  );
}

export default WorkProgress;
