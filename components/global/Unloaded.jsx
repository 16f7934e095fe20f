import { ActivityIndicator, View } from 'react-native';
import { palette } from '../../common/palette.js';
import { useWords } from '../../hooks/words.js';
import { describeFailure, isGone } from '../../utils/failures.js';
import Button from './Button.jsx';
import Empty from './Empty.jsx';

/** Stands in for a read with nothing to show: it is loading, gone, failed or offline. */
function Unloaded({ query }) {
  const { t } = useWords();
  if (query.isPaused) {
    return (
      <Empty
        icon="cloud-offline-outline"
        title={t('general.notSaved')}
        hint={t('general.notSavedHint')}
      />
    );
  }
  if (isGone(query)) {
    return (
      <Empty
        icon="help-circle-outline"
        title={describeFailure(t, query.error, 'errors.notFound')}
        hint={t('general.goneHint')}
      />
    );
  }
  if (query.isError) {
    return (
      <Empty
        icon="alert-circle-outline"
        title={describeFailure(t, query.error, 'general.loadFailed')}
      >
        <Button
          look="outline"
          icon="refresh"
          label={t('general.tryAgain')}
          onPress={() => query.refetch()}
          className="mt-2"
        />
      </Empty>
    );
  }
  return (
    <View className="py-12">
      <ActivityIndicator
        size="large"
        color={palette.ink}
        aria-label={t('general.loading')}
      />
    </View>
  );
}

export default Unloaded;
