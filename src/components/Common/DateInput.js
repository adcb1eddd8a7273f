import {useAdapters} from '~context/AdaptersContext';
import {useToday} from '~context/SessionContext';
import {formatCalendarDate} from '~utils/format';
import InputFrame from './InputFrame';
import Text from './Text';

/**
 * Shows a date and opens the platform's date picker.
 *
 * Props: label (for screen readers), value, minDate and maxDate (YYYY-MM-DD), onChange(date), placeholder, hasError.
 */
const DateInput = ({placeholder = 'Choose a date', hasError, ...props}) => {
  const {DatePicker} = useAdapters();
  const today = useToday();
  return (
    <DatePicker {...props}>
      <InputFrame icon="calendar" hasError={hasError}>
        <Text isFlexible color={props.value ? 'textPrimary' : 'textSecondary'}>
          {props.value ? formatCalendarDate(props.value, today) : placeholder}
        </Text>
      </InputFrame>
    </DatePicker>
  );
};

export default DateInput;
