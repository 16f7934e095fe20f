import { useState } from 'react';
import { welcomeLetter } from '../../common/welcome.js';
import { useClub } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Button, Dialog, Text } from '../global/index.js';

/** What the mail is for, and its words, to read before anyone gets them. */
function AboutWelcome() {
  const { t } = useWords();
  const [reading, setReading] = useState(false);
  const { headline, lead, text } = welcomeLetter(t, useClub().name);
  return (
    <>
      <Text>{t('welcome.about')}</Text>
      <Button
        small
        look="outline"
        icon="mail-open-outline"
        label={t('welcome.read')}
        onPress={() => setReading(true)}
      />
      {reading && (
        <Dialog title={headline} onClose={() => setReading(false)}>
          <Text>{[...lead, text].join('\n\n')}</Text>
          <Text color="muted">{t('welcome.readHint')}</Text>
        </Dialog>
      )}
    </>
  );
}

export default AboutWelcome;
