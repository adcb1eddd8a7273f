import {useState} from 'react';

/**
 * Lays the browser's date input over `children`.
 *
 * Props: label, value, minDate, maxDate, onChange(date).
 */
const DatePicker = ({
  label,
  value,
  minDate,
  maxDate = '9999-12-31',
  onChange,
  children,
}) => {
  // The input reports an empty value while a typed date is incomplete.
  const [isIncomplete, setIsIncomplete] = useState(false);
  return (
    <div className="date-picker">
      <div aria-hidden>{children}</div>
      <input
        type="date"
        aria-label={label}
        value={isIncomplete ? '' : (value ?? '')}
        min={minDate}
        max={maxDate}
        onClick={event => event.target.showPicker()}
        onBlur={() => setIsIncomplete(false)}
        onChange={({target}) => {
          setIsIncomplete(!target.value);
          if (target.value) {
            onChange(target.value);
          }
        }}
      />
    </div>
  );
};

export default DatePicker;
