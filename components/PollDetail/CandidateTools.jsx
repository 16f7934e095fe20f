import { useState } from 'react';
import { View } from 'react-native';
import { marks } from '../../common/schemas/polls.js';
import { useHasPassed } from '../../hooks/clubTime.js';
import { useWords } from '../../hooks/words.js';
import { markSigns } from '../../common/polls.js';
import { allows } from '../../utils/rights.js';
import { Button, NameList } from '../global/index.js';
import FixDate from './FixDate.jsx';

/** For those who may: who marked a date, and fixing it. */
function CandidateTools({ poll, candidate }) {
  const { t } = useWords();
  const [showsNames, setShowsNames] = useState(false);
  const passed = useHasPassed(candidate.startsAt);
  const canFix =
    allows(poll, 'polls.manage') && poll.status !== 'fixed' && !passed;
  const hasNames = candidate.marks?.length > 0;
  if (!canFix && !hasNames) return null;

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {hasNames && (
          <Button
            look="plain"
            icon={showsNames ? 'chevron-up' : 'chevron-down'}
            label={t('polls.names')}
            aria-expanded={showsNames}
            onPress={() => setShowsNames(!showsNames)}
            className="shrink grow basis-half"
          />
        )}
        {canFix && <FixDate poll={poll} candidate={candidate} />}
      </View>
      {showsNames &&
        marks.map(mark => (
          <NameList
            key={mark}
            label={`${markSigns[mark]} ${t(`polls.mark.${mark}`)}`}
            members={candidate.marks.filter(given => given.mark === mark)}
          />
        ))}
    </>
  );
}

export default CandidateTools;
