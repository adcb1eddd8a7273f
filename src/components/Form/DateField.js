import DateInput from '~components/Common/DateInput';
import Field from './Field';

/**
 * A YYYY-MM-DD form value.
 *
 * Props: those of Field, minDate, maxDate, placeholder, isLabelHidden.
 */
const DateField = ({
  label,
  isLabelHidden,
  minDate,
  maxDate,
  placeholder,
  ...props
}) => (
  <Field label={isLabelHidden ? null : label} {...props}>
    {({value, onChange, hasError}) => (
      <DateInput
        {...{label, value, onChange, hasError, minDate, maxDate, placeholder}}
      />
    )}
  </Field>
);

export default DateField;
