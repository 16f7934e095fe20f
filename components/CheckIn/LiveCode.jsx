import { encodeQR } from 'qr';
import { useMemo } from 'react';
import { Image, View } from 'react-native';
import { useCheckInCode } from '../../hooks/checkIn.js';
import { useWords } from '../../hooks/words.js';
import { Banner, Text, Unloaded } from '../global/index.js';

// The standard's margin, at a size that stays sharp on a dense screen.
const PICTURE = { border: 4, scale: 10 };
const FILLING = { width: '100%', height: '100%' };

/** A code that could not be renewed is taken down, since it is about to stop working. */
function LiveCode({ eventId }) {
  const { t } = useWords();
  const query = useCheckInCode(eventId);
  const url = query.data?.url;
  const source = useMemo(
    () => url && { uri: encodeQR(url, 'data-url', PICTURE) },
    [url],
  );
  if (query.isPaused || query.isError)
    return (
      <Banner icon="cloud-offline-outline" text={t('checkIn.panel.cutOff')} />
    );

  return (
    <>
      <View className="aspect-square w-full max-w-[300px] justify-center self-center">
        {source ? (
          <Image
            accessible
            aria-label={t('checkIn.panel.picture')}
            source={source}
            style={FILLING}
          />
        ) : (
          <Unloaded query={query} />
        )}
      </View>
      <Text color="muted" className="text-center web:[word-break:auto-phrase]">
        {t('checkIn.panel.point')}
      </Text>
    </>
  );
}

export default LiveCode;
