import { useNavigation } from '@react-navigation/native';
import { useCan } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Banner, FirstFew, Panel, Row } from '../global/index.js';

/** Names the meetings that are missing from a report's figures, and leads to their sheets. */
function Unclosed({ report }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const canClose = useCan('attendance.record');
  const count = report?.meetingsUnclosed;
  if (!count) return null;

  const rowOf = ({ id, startsAt, ...meeting }) => {
    const title = format.eventName(meeting);
    return (
      <Row
        key={id}
        title={canClose ? t('attendance.todo.close', { title }) : title}
        subtitle={format.fullDayTime(startsAt)}
        onPress={
          canClose ? () => navigation.navigate('Sheet', { id }) : undefined
        }
      />
    );
  };
  return (
    <Banner text={t('attendance.report.unclosed', { count })}>
      {report.unclosed.length > 0 && (
        <Panel>
          <FirstFew items={report.unclosed} few={2}>
            {rowOf}
          </FirstFew>
        </Panel>
      )}
    </Banner>
  );
}

export default Unclosed;
