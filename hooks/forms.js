import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { getIn, useFormikContext } from 'formik';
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

/** Asks before the screen is left while there is something to lose. */
export function useLeaveGuard(hasChanges) {
  const { t } = useWords();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasChanges, async ({ data }) => {
    const leave = await confirm({
      title: t('general.leaveTitle'),
      message: t('general.leaveMessage'),
      action: t('general.leave'),
    });
    if (leave) navigation.dispatch(data.action);
  });
}
