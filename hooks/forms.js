import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { getIn, setIn, useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';
import { passesBlank } from '../common/schemas/check.js';
import { platform } from '../platform/current.js';
import { useConfirm } from './dialog.js';
import { useWords } from './words.js';

/**
 * A field of the form around: its value, its setter, and its problem in words.
 * With a `wording` of `{label, show?}`, the form can speak of it in a question:
 * `show(value, other)` puts a value in words, as against another.
 */
export function useFormField(name, wording) {
  const { t } = useWords();
  const {
    values,
    errors,
    status,
    submitCount,
    setFieldValue,
    locked,
    wordings,
  } = useFormikContext();
  useEffect(() => {
    if (wording) wordings.set(name, wording);
  });
  const value = getIn(values, name);
  // What the server refused stands until that value is changed.
  const refused =
    status && getIn(status.values, name) === value && status.fields?.[name];
  const problem = submitCount > 0 && (errors[name] || refused);
  return {
    value,
    locked,
    setValue: next => setFieldValue(name, next),
    error: problem ? t(problem.code, problem) : undefined,
  };
}

/** What follows the label of a field that the form's schema lets stay blank. */
export function useOptionalNote(name, optional) {
  const { t } = useWords();
  const { schema, values } = useFormikContext();
  const blank = Array.isArray(getIn(values, name)) ? [] : '';
  return (optional ?? passesBlank(schema, name, setIn(values, name, blank)))
    ? t('forms.optional')
    : '';
}

/** Gives the `label` and `show` of any field of the form around. */
export function useFieldWording() {
  const { t } = useWords();
  const { wordings } = useFormikContext();
  return name => {
    const { label = t('forms.otherDetail'), show = value => value } =
      wordings.get(name) ?? {};
    return {
      label,
      show: (value, other) =>
        [show(value, other)].flat().join(t('forms.separator')) ||
        t('forms.blank'),
    };
  };
}

/**
 * Asks before the screen or the browser's tab is left while there is something
 * to lose. `state` picks the question from `forms.leaving`.
 */
export function useLeaveGuard(hasChanges, state = 'unsaved') {
  const { t } = useWords();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const asking = useRef(null);
  useEffect(
    () => (hasChanges ? platform.page?.askBeforeClosing() : undefined),
    [hasChanges],
  );
  // A save may end while the question is open, which makes it the wrong one.
  useEffect(() => () => asking.current?.abort(), [hasChanges, state]);

  usePreventRemove(hasChanges, async ({ data }) => {
    asking.current = new AbortController();
    const leave = await confirm({
      title: t(`forms.leaving.${state}.title`),
      message: t(`forms.leaving.${state}.message`),
      action: t(`forms.leaving.${state}.action`),
      signal: asking.current.signal,
    });
    if (leave) navigation.dispatch(data.action);
  });
}
