import ConfirmSheet from '~components/Common/ConfirmSheet';
import {DISCARD_PROPS} from './DiscardSheet';
import {useDiscardQuestion} from './useDiscardQuestion';

// The question replaces the field that has the keyboard focus.
const focusButton = button => button?.focus();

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
  const {question, requestDiscard} = useDiscardQuestion(form);
  // The question uses the form's own Modal: iOS leaves the outer one presented if two nested Modals unmount together.
  if (question) {
    return (
      <ConfirmSheet {...DISCARD_PROPS} {...question} dismissRef={focusButton} />
    );
  }
  return (
    <ConfirmSheet
      confirmLabel={submitLabel}
      isPending={form.isPending}
      onConfirm={form.submit}
      onClose={() => requestDiscard(onClose)}
      {...props}>
      {children}
    </ConfirmSheet>
  );
};

export default FormSheet;
