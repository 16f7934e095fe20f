import { useState } from 'react';
import { View } from 'react-native';
import { audienceOf } from '../../common/schemas/audience.js';
import { useAudienceWords } from '../../hooks/audience.js';
import { useFormField } from '../../hooks/forms.js';
import { useAudienceOptions } from '../../hooks/rights.js';
import { useWords } from '../../hooks/words.js';
import { UNCHOSEN } from '../../utils/audienceForm.js';
import { optionsOf } from '../../utils/options.js';
import { Button, Choices, Field, Text } from '../global/index.js';
import EventChoice from './EventChoice.jsx';

const OTHERS = { someEvent: audienceOf({ eventId: UNCHOSEN }), notice: null };

const audienceFor = option =>
  option in OTHERS ? OTHERS[option] : audienceOf({ committeeId: option });

function optionFor(audience) {
  if (!audience) return 'notice';
  return audience.eventId ? 'someEvent' : audience.committeeId;
}

/**
 * A form's `{committeeId, eventId}`, in the words of a `topic`. It is one line until
 * someone wants to change it. A file that stays `withNotice` has null.
 */
function AudienceField({ name, topic, verb, hint, withNotice }) {
  const { t } = useWords();
  const [changing, setChanging] = useState(false);
  const label = t(`audience.${topic}.label`);
  const show = useAudienceWords(topic, useFormField(name).value);
  const { value, setValue, error, locked } = useFormField(name, {
    label,
    show,
  });
  const options = [
    ...useAudienceOptions(verb),
    ...optionsOf(
      t,
      `audience.${topic}`,
      withNotice ? ['someEvent', 'notice'] : ['someEvent'],
    ),
  ];

  return (
    <Field label={label} hint={hint} error={error}>
      {changing ? (
        <Choices
          label={label}
          options={options}
          value={optionFor(value)}
          disabled={locked}
          onChange={option =>
            option !== optionFor(value) && setValue(audienceFor(option))
          }
        />
      ) : (
        <View className="flex-row flex-wrap items-center gap-2">
          <Text size="lead" className="shrink grow basis-label">
            {show(value)}
          </Text>
          <Button
            look="outline"
            label={t('audience.change')}
            aria-label={t('audience.changeOf', { label })}
            disabled={locked}
            onPress={() => setChanging(true)}
          />
        </View>
      )}
      {changing && value?.eventId && (
        <EventChoice
          verb={verb}
          value={value.eventId}
          disabled={locked}
          onChange={eventId => setValue(audienceOf({ eventId }))}
        />
      )}
    </Field>
  );
}

export default AudienceField;
