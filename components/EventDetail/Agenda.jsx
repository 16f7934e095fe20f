import { useState } from 'react';
import { View } from 'react-native';
import { splitAgenda } from '../../common/agenda.js';
import { useWords } from '../../hooks/words.js';
import { Tappable, Text } from '../global/index.js';
import LinkedText from '../global/LinkedText.jsx';

/** The agenda in an event's hero. A long one is folded, so the reply stays in view. */
function Agenda({ text }) {
  const { t } = useWords();
  const [unfolded, setUnfolded] = useState(false);
  if (!text) return null;
  const { opening, rest } = splitAgenda(text);

  return (
    <View className="rounded-control bg-slate px-3 py-2">
      <Text role="heading" aria-level={3} size="caption" bold color="mist">
        {t('events.agenda')}
      </Text>
      <LinkedText
        color="white"
        text={text}
        length={(unfolded ? text : opening).length}
      />
      {Boolean(rest) && (
        <Tappable
          role="button"
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          className="min-h-12 justify-center active:opacity-60"
        >
          <Text bold color="amber" className="underline">
            {t(unfolded ? 'events.foldAgenda' : 'events.restOfAgenda')}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

export default Agenda;
