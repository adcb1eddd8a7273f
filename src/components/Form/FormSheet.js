import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import ConfirmSheet from '~components/Common/ConfirmSheet';
import {DISCARD_PROPS} from './DiscardSheet';
import {useUnloadWarning} from './useUnloadWarning';

/**
 * A short form in a sheet. Closing it with unsaved values asks first.
 *
 * Props: form (useApiForm), submitLabel, and those of ConfirmSheet.
 */
const FormSheet = ({
  form,
  submitLabel = 'Save',
  onClose,
  children,
  ...props
}) => {
  const {isDirty} = useFormState({control: form.control});
  const [isDiscarding, setIsDiscarding] = useState(false);
  useUnloadWarning(isDirty);
  // The question uses the form's own Modal: iOS leaves the outer one presented if two nested Modals unmount together.
  if (isDiscarding) {
    return (
      <ConfirmSheet
        {...DISCARD_PROPS}
        onConfirm={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    );
  }
  return (
    <ConfirmSheet
      confirmLabel={submitLabel}
      isPending={form.isPending}
      onConfirm={form.submit}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}
      {...props}>
      {children}
    </ConfirmSheet>
  );
};

export default FormSheet;
