import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import DiscardSheet from './DiscardSheet';
import {useUnloadWarning} from './useUnloadWarning';

/**
 * Asks before its screen is left with unsaved values.
 *
 * Props: form (useApiForm).
 */
const DiscardGuard = ({form}) => {
  const navigation = useNavigation();
  const {isDirty} = useFormState({control: form.control});
  const [blockedAction, setBlockedAction] = useState(null);

  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, ({data: {action}}) =>
    form.isSavedRef.current
      ? navigation.dispatch(action)
      : setBlockedAction(action),
  );

  return (
    blockedAction && (
      <DiscardSheet
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};

export default DiscardGuard;
