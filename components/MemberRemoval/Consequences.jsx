import { ActivityIndicator, View } from 'react-native';
import { palette } from '../../common/palette.js';
import { useWords } from '../../hooks/words.js';
import { describeFailure } from '../../utils/failures.js';
import { Banner, Button, Icon, Problem, Text } from '../global/index.js';

/** What a `useRemoval` would do and the button that does it, or else why it cannot be done. */
function Consequences({ removal, describe, action }) {
  const words = useWords();
  const { t } = words;
  const { preview, error } = removal;

  if (removal.isLooking) {
    return (
      <ActivityIndicator
        size="large"
        color={palette.ink}
        aria-label={t('general.loading')}
      />
    );
  }
  if (removal.isRefused) return <Banner text={describeFailure(t, error)} />;
  if (!preview)
    return <Problem text={describeFailure(t, error, 'general.loadFailed')} />;
  return (
    <>
      {describe(words, preview)
        .filter(({ lines }) => lines.length > 0)
        .map(({ icon, lines }) => (
          <View key={icon} className="flex-row gap-3 border-t border-page pt-3">
            <Icon name={icon} color="muted" />
            <View className="flex-1 gap-1.5">
              {lines.map(line => (
                <Text key={line}>{line}</Text>
              ))}
            </View>
          </View>
        ))}
      <Banner icon="warning-outline" text={t('removal.final')} />
      {error && <Problem text={describeFailure(t, error)} />}
      <Button
        look="absent"
        label={action}
        busy={removal.isSaving}
        onPress={removal.agree}
      />
    </>
  );
}

export default Consequences;
