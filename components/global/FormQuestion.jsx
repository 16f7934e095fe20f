import { useFormikContext } from 'formik';
import FormClashes from './FormClashes.jsx';
import FormFirstTry from './FormFirstTry.jsx';

/** What a form must ask before it can save. */
function FormQuestion() {
  const { question } = useFormikContext();
  return question.clashes ? (
    <FormClashes {...question} />
  ) : (
    <FormFirstTry {...question} />
  );
}

export default FormQuestion;
