import { View } from 'react-native';
import { marks } from '../../common/schemas/polls.js';
import { useWords } from '../../hooks/words.js';
import { markSigns } from '../../common/polls.js';
import { CountChoices, Text } from '../global/index.js';
import CandidateTools from './CandidateTools.jsx';
import Standing from './Standing.jsx';

function Candidate({ poll, status, candidate, mark, disabled, onMark }) {
  const { t, format } = useWords();
  const time = format.dayTime(candidate.startsAt);

  return (
    <View
      role="group"
      aria-label={time}
      className="gap-2.5 rounded-card bg-white p-3"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2 pl-1">
        <Text role="heading" aria-level={3} size="lead" bold className="py-0.5">
          {time}
        </Text>
        <Standing poll={poll} status={status} candidate={candidate} />
      </View>
      <CountChoices
        label={time}
        options={marks.map(value => ({
          value,
          figure: `${markSigns[value]} ${candidate.counts[value]}`,
          label: t(`polls.mark.${value}`),
        }))}
        value={mark}
        disabled={disabled}
        onChange={tapped => onMark(tapped === mark ? null : tapped)}
      />
      <CandidateTools poll={poll} candidate={candidate} />
    </View>
  );
}

export default Candidate;
