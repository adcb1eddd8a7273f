import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useUnloadWarning} from './useUnloadWarning';

/**
 * Blocks leaving the screen while `form` (useApiForm) has unsaved values.
 *
 * Returns:
 * - question: `{onConfirm, onClose}` while the user must choose, else null
 * - requestDiscard(onConfirm): calls `onConfirm`, after the question if there are unsaved values
 */
export function useDiscardQuestion(form) {
  const navigation = useNavigation();
  const {isDirty} = useFormState({control: form.control});
  const [question, setQuestion] = useState(null);

  const requestDiscard = onConfirm =>
    isDirty && !form.isSavedRef.current
      ? setQuestion({onConfirm, onClose: () => setQuestion(null)})
      : onConfirm();

  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, ({data: {action}}) =>
    requestDiscard(() => navigation.dispatch(action)),
  );

  return {question, requestDiscard};
}
