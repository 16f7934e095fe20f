import { useQueryClient } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useLayoutEffect, useRef, useState } from 'react';
import { pick } from '../common/pick.js';
import { check } from '../common/schemas/check.js';
import { showFailure, showSuccess } from '../services/feedback.js';
import { catchUp, changedNames, clashesOf, editOf } from '../utils/forms.js';
import { useKeptDraft } from './keptDrafts.js';

/**
 * Formik, with what `Form` promises of a save. Beside the values it has a draft:
 * - `seen`: the thing as its user last saw it saved;
 * - `unsure`: fields sent without an answer, which could only clash with themselves;
 * - `doubt`: a try of unknown outcome, which is settled before anything else goes;
 * - `made`: what such a try turned out to have created or sent.
 */
export function useFormSaving({
  schema,
  initialValues,
  mutation,
  editing,
  always = [],
  correctable,
  sends = () => false,
  keepsDraft,
}) {
  const client = useQueryClient();
  const kept = useKeptDraft(keepsDraft);
  const { current: draft } = useRef(
    kept.earlier?.draft ?? { seen: initialValues, unsure: [] },
  );
  const [underWay, setUnderWay] = useState(0);
  const [asking, setAsking] = useState(null);
  const [done, setDone] = useState(null);

  const changesIn = values => changedNames(schema, draft.seen, values);

  async function settleDoubt() {
    const { findOut, seen, values } = draft.doubt;
    const { saved, result } = await findOut();
    draft.doubt = null;
    if (!saved) return;
    client.invalidateQueries();
    const readSince = changedNames(schema, seen, draft.seen);
    draft.seen = { ...values, ...pick(draft.seen, readSince) };
    const sent = sends(values);
    if (sent || !editing) draft.made ??= { result, sent, agreed: false };
  }

  function bodyOf(values) {
    const { seen, unsure, made } = draft;
    if (!editing && !made) return check(schema, values).value;
    const edit = editOf(schema, seen, values, [...always, ...unsure]);
    return made ? { ...edit, id: made.result.id } : edit;
  }

  async function send(values) {
    const { seen, unsure } = draft;
    const body = bodyOf(values);
    draft.unsure = [...unsure, ...changesIn(values)];
    try {
      const result = await mutation.mutateAsync(body);
      Object.assign(draft, { seen: values, unsure: [] });
      setDone({ result });
      return undefined;
    } catch ({ code, findOut, current, fields }) {
      if (findOut) draft.doubt = { findOut, seen, values };
      if (findOut || code !== 'unconfirmed') draft.unsure = unsure;
      if (current) setAsking({ current });
      return { values, fields };
    }
  }

  async function save(values, { setStatus }) {
    if (draft.doubt) await settleDoubt();
    if (!draft.made || draft.made.agreed) setStatus(await send(values));
    else if (changesIn(values).length > 0) setAsking({});
    else {
      showSuccess('forms.firstTryTitle');
      setDone(draft.made);
    }
  }

  const formik = useFormik({
    initialValues: kept.earlier?.values ?? initialValues,
    validate: values =>
      check(schema, values, { stored: editing && draft.seen }).problems,
    async onSubmit(values, helpers) {
      setUnderWay(count => count + 1);
      await save(values, helpers).catch(showFailure);
      if (changesIn(values).length > 0) kept.keepIfLeft({ draft, values });
      setUnderWay(count => count - 1);
    },
  });
  const { values, setValues, submitForm } = formik;

  // A read that arrives during a save waits, since it may or may not include it.
  const read = JSON.stringify(initialValues);
  const lastRead = useRef(kept.earlier ? null : read);
  useLayoutEffect(() => {
    if (underWay > 0 || lastRead.current === read) return;
    lastRead.current = read;
    if (draft.made) return;
    const next = catchUp(schema, { seen: draft.seen, values }, initialValues);
    draft.seen = next.seen;
    setValues(next.values, formik.submitCount > 0);
  });

  const changed = changesIn(values);
  const isSubmitting = formik.isSubmitting || underWay > 0;
  const idle = draft.doubt ? 'unconfirmed' : 'unsaved';
  const dismiss = () => setAsking(null);

  const aboutClashes = current => ({
    title: 'forms.clashTitle',
    clashes: clashesOf(schema, { seen: draft.seen, values }, current),
    choose(stored, chosen) {
      dismiss();
      draft.seen = { ...draft.seen, ...stored };
      setValues({ ...values, ...chosen }).then(submitForm);
    },
  });

  const aboutFirstTry = () => ({
    title: 'forms.firstTryTitle',
    unsaved: changed,
    sent: draft.made.sent,
    canCorrect: changed.every(name => correctable?.fields[name]),
    correct() {
      dismiss();
      draft.made.agreed = true;
      submitForm();
    },
    accept() {
      dismiss();
      setValues(draft.seen);
      setDone(draft.made);
    },
  });

  return {
    ...formik,
    initialValues: draft.seen,
    dirty: changed.length > 0 || Boolean(draft.doubt),
    isSubmitting,
    state: isSubmitting ? 'saving' : idle,
    done,
    question: asking && {
      ...(asking.current ? aboutClashes(asking.current) : aboutFirstTry()),
      dismiss,
    },
  };
}
