import TextField from '~components/Form/TextField';

/**
 * A person's `name` and `phone`.
 *
 * Props: form, isOwn (the device may fill in its owner's details), phoneHint.
 */
const ContactFields = ({form, isOwn, phoneHint}) => (
  <>
    <TextField
      form={form}
      name="name"
      label="Full name"
      autoCapitalize="words"
      autoComplete={isOwn ? 'name' : 'off'}
    />
    <TextField
      form={form}
      name="phone"
      label="Phone"
      type="phone"
      hint={phoneHint}
      autoComplete={isOwn ? 'tel' : 'off'}
    />
  </>
);

export default ContactFields;
