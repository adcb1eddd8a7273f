import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import ConfirmSheet from '~components/Common/ConfirmSheet';
import DiscardSheet from './DiscardSheet';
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
  return (
    <ConfirmSheet
      confirmLabel={submitLabel}
      isPending={form.isPending}
      onConfirm={form.submit}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}
      {...props}>
      {children}
      {isDiscarding && (
        <DiscardSheet
          onConfirm={onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </ConfirmSheet>
  );
};

export default FormSheet;
