import { useNavigation } from '@react-navigation/native';
import { shiftDate } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import Banner from './Banner.jsx';
import Button from './Button.jsx';

/** Says that a change to this year will not reach the seats prepared `from` a later day. */
function PreparedHint({ from }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  if (!from) return null;

  const date = format.date(shiftDate(from, -1));
  return (
    <Banner text={t('years.lastsUntil', { date })}>
      <Button
        look="outline"
        label={t('years.seeNext')}
        onPress={() => navigation.navigate('NextYear')}
      />
    </Banner>
  );
}

export default PreparedHint;
