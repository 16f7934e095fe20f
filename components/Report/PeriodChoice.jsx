import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { periodSchema } from '../../common/schemas/period.js';
import { useUsualPeriods } from '../../hooks/attendance.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import {
  Choices,
  Form,
  Panel,
  PeriodFields,
  SubmitButton,
} from '../global/index.js';

function PeriodChoice({ period, onChange }) {
  const { t } = useWords();
  const usual = useUsualPeriods();
  const [typing, setTyping] = useState(false);
  const names = Object.keys(usual);
  const chosen =
    (!typing && names.find(name => shallowEqual(usual[name], period))) ||
    'other';

  const choose = name => {
    setTyping(name === 'other');
    if (name !== 'other') onChange(usual[name]);
  };

  return (
    <>
      <Choices
        label={t('attendance.report.period')}
        options={optionsOf(t, 'attendance.report.periods', [...names, 'other'])}
        value={chosen}
        onChange={choose}
      />
      {chosen === 'other' && (
        <Form
          schema={periodSchema}
          initialValues={period}
          mutation={{ mutateAsync: async typed => onChange(typed) }}
          guarded={false}
        >
          <Panel padded>
            <PeriodFields />
            <SubmitButton label={t('attendance.report.show')} />
          </Panel>
        </Form>
      )}
    </>
  );
}

export default PeriodChoice;
