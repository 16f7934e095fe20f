import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { describeChanges } from '../../utils/bookPreview.js';
import { NextStep } from '../Admin/index.js';
import { Button, Empty } from '../global/index.js';

function ImportDone({ preview }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <>
      <Empty
        icon="checkmark-circle-outline"
        title={t('book.done')}
        hint={describeChanges(t, preview)}
      />
      <Button
        icon="stats-chart-outline"
        label={t('book.seeReport')}
        onPress={() => navigation.replace('Report', preview.lastYear)}
      />
      <NextStep after="book" />
    </>
  );
}

export default ImportDone;
