import { useFormField } from '../../hooks/forms.js';
import { useRecipients } from '../../hooks/notices.js';
import { useWords } from '../../hooks/words.js';
import { AudienceField } from '../Audience/index.js';
import { Field, Panel, Text } from '../global/index.js';

/** Whom a draft goes to. For a `notice` that has been sent, that is settled. */
function Recipients({ notice }) {
  const { t } = useWords();
  const { audience, name, count } = useRecipients(
    useFormField('to').value,
    notice,
  );

  return (
    <Panel padded>
      {notice ? (
        <Field label={t('audience.notices.label')}>
          <Text size="lead">{name}</Text>
        </Field>
      ) : (
        <AudienceField
          name="to"
          topic="notices"
          verb="notices.manage"
          hint={audience !== 'club' && t(`notices.audienceHint.${audience}`)}
        />
      )}
      {count !== undefined && (
        <Text bold aria-live="polite">
          {t('notices.reaches', { count })}
        </Text>
      )}
    </Panel>
  );
}

export default Recipients;
