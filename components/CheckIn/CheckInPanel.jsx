import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Button, Panel, Text } from '../global/index.js';
import LiveCode from './LiveCode.jsx';

/** For the door, which gets no code until it asks. */
function CheckInPanel({ eventId }) {
  const { t } = useWords();
  const [shown, setShown] = useState(false);
  return (
    <Panel icon="qr-code-outline" title={t('checkIn.panel.title')}>
      <View className="gap-2 p-3">
        {shown ? (
          <LiveCode eventId={eventId} />
        ) : (
          <Text color="muted">{t('checkIn.panel.about')}</Text>
        )}
        <Button
          look="outline"
          label={t(shown ? 'checkIn.panel.hide' : 'checkIn.panel.show')}
          onPress={() => setShown(!shown)}
        />
      </View>
    </Panel>
  );
}

export default CheckInPanel;
