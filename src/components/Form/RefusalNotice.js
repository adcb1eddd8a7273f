import {useFormState} from 'react-hook-form';
import Notice from '~components/Common/Notice';

/** For a form's `onError`: moves a refusal that names no field from the toast to RefusalNotice. */
export function showRefusal(form, {message, fields, isRetryable}) {
  const isRefusal = !isRetryable && Object.keys(fields).length === 0;
  if (isRefusal) {
    form.setError('root', {message});
  }
  return isRefusal;
}

/**
 * Shows why the server refused a form, until it is submitted again.
 *
 * Props: form (useApiForm).
 */
const RefusalNotice = ({form}) => {
  const message = useFormState({control: form.control}).errors.root?.message;
  return message ? (
    <Notice tone="danger" icon="alert-circle-outline" message={message} />
  ) : null;
};

export default RefusalNotice;
