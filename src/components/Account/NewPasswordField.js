import PasswordField from '~components/Form/PasswordField';
import {LIMITS} from '~domain/constants';

/**
 * A PasswordField for choosing a password, with the length rule as its hint.
 *
 * Props: those of PasswordField; name and label have defaults.
 */
const NewPasswordField = props => (
  <PasswordField
    name="newPassword"
    label="New password"
    hint={`At least ${LIMITS.minPasswordLength} characters.`}
    isNew
    {...props}
  />
);

export default NewPasswordField;
