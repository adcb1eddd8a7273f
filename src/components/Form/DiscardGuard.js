import DiscardSheet from './DiscardSheet';
import {useDiscardQuestion} from './useDiscardQuestion';

/**
 * Asks before its screen is left with unsaved values.
 *
 * Props: form (useApiForm).
 */
const DiscardGuard = ({form}) => {
  const {question} = useDiscardQuestion(form);
  return question && <DiscardSheet {...question} />;
};

export default DiscardGuard;
