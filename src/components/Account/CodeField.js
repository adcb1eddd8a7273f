import TextField from '~components/Form/TextField';

/**
 * A TextField for an invitation, registration or reset code.
 *
 * Props: those of TextField; name and label have defaults.
 */
const CodeField = props => (
  <TextField
    name="invitationCode"
    label="Invitation code"
    placeholder="XXXX-XXXX-XXXX"
    type="code"
    autoComplete="one-time-code"
    {...props}
  />
);

export default CodeField;
