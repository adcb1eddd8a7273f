import {useState} from 'react';
import OptionSheet from '~components/Common/OptionSheet';
import SelectButton from '~components/Common/SelectButton';
import Field from './Field';

/**
 * A form value picked from a sheet.
 *
 * Props: those of Field, options (as OptionSheet takes them), placeholder, isDisabled.
 */
const SelectField = ({options, placeholder, isDisabled, ...props}) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...props}>
      {({value, onChange, hasError}) => (
        <>
          <SelectButton
            label={props.label}
            text={options.find(option => option.value === value)?.label}
            placeholder={placeholder}
            hasError={hasError}
            disabled={isDisabled}
            onPress={() => setIsOpen(true)}
          />
          {isOpen && (
            <OptionSheet
              title={props.label}
              {...{options, value, onChange}}
              onClose={() => setIsOpen(false)}
            />
          )}
        </>
      )}
    </Field>
  );
};

export default SelectField;
