import TextField from '~components/Form/TextField';

/**
 * The `email` of an account.
 *
 * Props: those of TextField.
 */
const EmailField = props => (
  <TextField
    name="email"
    label="E-mail address"
    type="email"
    autoComplete="email"
    {...props}
  />
);

export default EmailField;
