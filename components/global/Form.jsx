import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { check } from '../../common/schemas/check.js';
import { useLeaveGuard } from '../../hooks/forms.js';

/**
 * A form held to the schema that the server uses too. It gives `mutation` the
 * tidied values, keeps its input if that fails, and asks before it is left.
 */
function Form({
  schema,
  initialValues,
  mutation,
  onSaved,
  guarded = true,
  children,
}) {
  const navigation = useNavigation();
  const [start, setStart] = useState(initialValues);
  const formik = useFormik({
    initialValues: start,
    enableReinitialize: true,
    validate: values => check(schema, values).problems,
    onSubmit: (values, { resetForm, setStatus }) =>
      mutation.mutateAsync(check(schema, values).value).then(
        saved => {
          resetForm({ values });
          // After a long upload, the member may be on another screen.
          if (navigation.isFocused()) onSaved?.(saved);
        },
        ({ fields }) => setStatus({ values, fields }),
      ),
  });

  // A fresher read replaces a saved one, but never what has been typed.
  if (
    !formik.dirty &&
    JSON.stringify(start) !== JSON.stringify(initialValues)
  ) {
    setStart(initialValues);
  }
  useLeaveGuard(guarded && formik.dirty, formik.isSubmitting);

  return (
    <FormikProvider value={formik}>
      {typeof children === 'function' ? children(formik) : children}
    </FormikProvider>
  );
}

export default Form;
