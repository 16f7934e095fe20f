import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Button, Hero, HeroLine } from '../global/index.js';

/** How a preview stands. Its `children` are further lines, under the file's name. */
function VerdictHero({ title, file, busy, onChoose, children }) {
  const { t } = useWords();
  return (
    <View aria-live="polite">
      <Hero eyebrow={t('roster.preview')} title={title}>
        <HeroLine icon="document-outline">{file.name}</HeroLine>
        {children}
        <Button
          look="onDark"
          label={t('roster.chooseAgain')}
          disabled={busy}
          onPress={onChoose}
          className="mt-2"
        />
      </Hero>
    </View>
  );
}

export default VerdictHero;
