import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { getIn, useFormikContext } from 'formik';
import { useEffect } from 'react';
import { platform } from '../platform/current.js';
import { useConfirm } from './dialog.js';
import { useWords } from './words.js';

/** A field of the form around: its value, its setter, and its problem in words. */
export function useFormField(name) {
  const { t } = useWords();
  const { values, errors, status, submitCount, setFieldValue } =
    useFormikContext();
  const value = getIn(values, name);
  // What the server refused stands until that value is changed.
  const refused =
    status && getIn(status.values, name) === value && status.fields?.[name];
  const problem = submitCount > 0 && (errors[name] || refused);
  return {
    value,
    setValue: next => setFieldValue(name, next),
    error: problem ? t(problem.code, problem) : undefined,
  };
}

/**
 * Asks before the screen or the browser's tab is left while there is something
 * to lose. A save that is under way outlives the screen, but not the tab.
 */
export function useLeaveGuard(hasChanges, saving = false) {
  const { t } = useWords();
  const navigation = useNavigation();
  const confirm = useConfirm();
  useEffect(
    () => (hasChanges ? platform.page?.askBeforeClosing() : undefined),
    [hasChanges],
  );
  usePreventRemove(hasChanges && !saving, async ({ data }) => {
    const leave = await confirm({
      title: t('general.leaveTitle'),
      message: t('general.leaveMessage'),
      action: t('general.leave'),
    });
    if (leave) navigation.dispatch(data.action);
  });
}
