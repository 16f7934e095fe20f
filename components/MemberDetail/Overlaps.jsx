import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { describePeriod } from '../../common/periods.js';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';

/** The leaves that the days just `tried` would double. Other days are a new question. */
function Overlaps({ leaves, tried, onOutdated }) {
  const words = useWords();
  const { values } = useFormikContext();
  const outdated = values.from !== tried.from || values.to !== tried.to;
  useEffect(() => {
    if (outdated) onOutdated();
  }, [outdated, onOutdated]);

  return leaves.map(leave => (
    <Text key={leave.id} bold>
      {words.t('leaves.entered', { period: describePeriod(words, leave) })}
    </Text>
  ));
}

export default Overlaps;
