import { View } from 'react-native';
import { printPaths } from '../../api/prints.js';
import { bookPath } from '../../api/reports.js';
import { useExport } from '../../hooks/spreadsheets.js';
import { useWords } from '../../hooks/words.js';
import { namePage } from '../../utils/attendanceBook.js';
import { Button, IconButton, PrintButton, Text } from '../global/index.js';

/** `onTurn` gets the `month` or the `span` of another page. */
function BookActions({ page: { period, isYear, earlier, later }, onTurn }) {
  const words = useWords();
  const { t } = words;
  const download = useExport();

  return (
    <View className="max-w-full flex-row flex-wrap gap-2">
      <View className="max-w-full grow flex-row items-center rounded-control border-2 border-ink bg-white">
        <IconButton
          repeats
          icon="chevron-back"
          label={t('attendance.book.earlier')}
          onPress={() => onTurn({ month: earlier })}
        />
        <Text
          bold
          aria-live="polite"
          className="w-[12.5rem] shrink grow text-center"
        >
          {namePage(words, period)}
        </Text>
        <IconButton
          repeats
          icon="chevron-forward"
          label={t('attendance.book.later')}
          color={later ? 'ink' : 'mist'}
          disabled={!later}
          onPress={() => onTurn({ month: later })}
        />
      </View>
      <View className="max-w-full grow flex-row flex-wrap content-stretch gap-2">
        <Button
          small
          look="outline"
          label={t(`attendance.book.${isYear ? 'quarter' : 'year'}`)}
          onPress={() => onTurn({ span: isYear ? undefined : 'year' })}
          className="grow"
        />
        <PrintButton small path={printPaths.book(period)} className="grow" />
        <Button
          small
          look="outline"
          icon="download-outline"
          label={t('spreadsheets.formats.xlsx')}
          busy={download.isPending}
          onPress={() =>
            download.mutate({
              path: bookPath(period),
              name: t('attendance.book.fileName', period),
              format: 'xlsx',
            })
          }
          className="grow"
        />
      </View>
    </View>
  );
}

export default BookActions;
