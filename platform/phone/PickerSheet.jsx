import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, Text, View } from 'react-native';
import { palette } from '../../common/palette.js';

function Choice({ label, solid, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`min-h-14 grow justify-center rounded-control border-2 border-ink px-3 py-2 active:opacity-70 ${solid ? 'w-full bg-ink' : 'bg-white'}`}
    >
      <Text
        className={`text-center font-sans text-lead font-bold ${solid ? 'text-white' : 'text-ink'}`}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** iOS's picker has no buttons and reports every turn of a wheel, so its value waits here for Done. */
function PickerSheet({
  t,
  title,
  mode,
  start,
  timeZoneName,
  locale,
  canClear,
  onPick,
  onClose,
}) {
  const [draft, setDraft] = useState(start);
  const finish = date => {
    onClose();
    onPick(date);
  };

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ScrollView
        bounces={false}
        className="flex-1 bg-ink/60"
        contentContainerClassName="grow justify-end pt-16"
      >
        {/* The calendar needs all of a small phone's width, and the home bar the foot. */}
        <View className="w-full max-w-dialog gap-3 self-center rounded-t-card bg-white pb-10 pt-4">
          <Text
            role="heading"
            className="px-4 font-sans text-lead font-bold text-ink"
          >
            {title}
          </Text>
          <DateTimePicker
            mode={mode}
            value={draft}
            timeZoneName={timeZoneName}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={locale}
            accentColor={palette.ink}
            onValueChange={(_, date) => setDraft(date)}
            style={{ alignSelf: 'center' }}
          />
          <View className="flex-row flex-wrap gap-3 px-4">
            <Choice
              solid
              label={t('general.picker.done')}
              onPress={() => finish(draft)}
            />
            {canClear && (
              <Choice
                label={t('general.picker.clear')}
                onPress={() => finish(null)}
              />
            )}
            <Choice label={t('general.picker.cancel')} onPress={onClose} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

export default PickerSheet;
