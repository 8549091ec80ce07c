import {useFormik} from 'formik';
import {useRef} from 'react';
import {useLocalizer} from '@providers/LocalizationProvider';
import {usePaywall} from '@providers/PaywallProvider';
import {formatError} from './errorMessages';

// An edit to any field can resolve these errors.
const CROSS_FIELD_CODES = [
  'breakTooLong',
  'endBeforeStart',
  'equalTimes',
  'leaveOverlap',
  'leaveTooLong',
  'workOverlap',
];

/**
 * Form state over Formik. `save(values)` dispatches a thunk, which validates
 * with yup and returns `{errors}`, `{deniedAction}` or what it stored.
 * A form inside a sheet passes `sheet`, which must close before the Paywall opens.
 */
export function useForm({initialValues, save, onSaved, sheet}) {
  const localizer = useLocalizer();
  const openPaywall = usePaywall();
  const isFinishedRef = useRef(false);
  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    onSubmit: async values => submitValues(values, onSaved),
  });

  function submitValues(values, handleSaved) {
    // The second tap of a double tap arrives before the form has closed.
    if (isFinishedRef.current) {
      return;
    }
    const result = save(values);
    if (result.deniedAction && sheet) {
      sheet.closeThen(() => openPaywall({reason: result.deniedAction}));
    } else if (result.deniedAction) {
      openPaywall({
        reason: result.deniedAction,
        onUnlocked: () => submitValues(values, handleSaved),
      });
    } else if (result.errors) {
      formik.setErrors(result.errors);
    } else {
      isFinishedRef.current = true;
      handleSaved(result);
    }
  }

  function changeValues(changes) {
    formik.setValues(values => ({...values, ...changes}));
    const remainingErrors = Object.entries(formik.errors).filter(
      ([name, {code}]) =>
        !(name in changes) && !CROSS_FIELD_CODES.includes(code),
    );
    formik.setErrors(Object.fromEntries(remainingErrors));
  }

  return {
    values: formik.values,
    errors: formik.errors,
    isDirty: formik.dirty,
    isFinishedRef,
    changeValues,
    submit: () => formik.submitForm(),
    /** Submits, and calls `handleSaved` in place of `onSaved`. */
    submitThen: handleSaved => submitValues(formik.values, handleSaved),
    getFieldProps: name => ({
      value: formik.values[name],
      error: formik.errors[name] && formatError(formik.errors[name], localizer),
      onChange: value => changeValues({[name]: value}),
    }),
  };
}
