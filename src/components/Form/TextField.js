import Input from '~components/Common/Input';
import {normalizeDecimal} from '~domain/money';
import {evaluateRule} from '~domain/RuleError';
import {normalizeTime} from '~domain/time';
import Field from './Field';

const INPUT_TYPES = {
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  phone: {inputMode: 'tel'},
  code: {autoCapitalize: 'characters', autoCorrect: false},
  integer: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal', normalize: normalizeDecimal},
  time: {inputMode: 'numeric', normalize: normalizeTime},
  multiline: {multiline: true, onSubmitEditing: undefined},
};

/**
 * A text input bound to a form. Enter submits the form.
 *
 * Props:
 * - those of Field and Input
 * - type: email, phone, code, integer, decimal, time or multiline; a decimal or time is normalized on blur
 * - isLabelHidden: only screen readers get the label
 */
const TextField = ({
  form,
  name,
  label,
  hint,
  type,
  isLabelHidden,
  isFlexible,
  style,
  ...props
}) => {
  const {normalize, ...typeProps} = INPUT_TYPES[type] ?? {};
  return (
    <Field
      {...{form, name, hint, isFlexible, style}}
      label={isLabelHidden ? null : label}>
      {({value, onChange, onBlur, hasError, inputRef}) => (
        <Input
          ref={inputRef}
          label={label}
          hasError={hasError}
          value={String(value ?? '')}
          onChangeText={onChange}
          onSubmitEditing={form.submit}
          onBlur={() => {
            const normalized =
              normalize && value && evaluateRule(() => normalize(value)).value;
            if (normalized && normalized !== value) {
              onChange(normalized);
            }
            onBlur();
          }}
          {...typeProps}
          {...props}
        />
      )}
    </Field>
  );
};

export default TextField;
