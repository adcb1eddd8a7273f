import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {DateTime} from 'luxon';
import {useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import ConfirmSheet from '~components/Common/ConfirmSheet';
import Row from '~components/Common/Row';
import Touchable from '~components/Common/Touchable';
import {formatDate} from '~domain/dates';
import {colors} from '~theme';
import {getServerTime} from '~utils/clock';

// The system pickers work in the device's time zone, so both conversions use it and the date stays the same.
const parseDeviceDate = (date, time) =>
  date ? DateTime.fromISO(`${date}T${time}`).toJSDate() : undefined;
const formatDeviceDate = instant =>
  DateTime.fromMillis(Number(instant)).toISODate();

function clampDate(date, minDate, maxDate) {
  if (minDate && date < minDate) {
    return minDate;
  }
  return maxDate && date > maxDate ? maxDate : date;
}

/**
 * Opens the system date picker when `children` is pressed: a dialog on Android, a calendar in a sheet on iOS.
 *
 * Props: label, value, minDate, maxDate, onChange(date).
 */
const DatePicker = ({label, value, minDate, maxDate, onChange, children}) => {
  const [draftDate, setDraftDate] = useState(null);

  const buildPickerProps = (date, onSelect) => ({
    mode: 'date',
    value: parseDeviceDate(date, '12:00'),
    minimumDate: parseDeviceDate(minDate, '00:00'),
    maximumDate: parseDeviceDate(maxDate, '23:59'),
    onValueChange: (_, instant) => onSelect(formatDeviceDate(instant)),
  });

  const openPicker = () => {
    const date = clampDate(
      value || formatDeviceDate(getServerTime()),
      minDate,
      maxDate,
    );
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(buildPickerProps(date, onChange));
    } else {
      setDraftDate(date);
    }
  };

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={value ? formatDate(value, 'cccc d LLLL yyyy') : ''}
        onPress={openPicker}>
        {children}
      </Touchable>
      {draftDate && (
        <ConfirmSheet
          title={label}
          confirmLabel="Choose"
          requiresConnection={false}
          onClose={() => setDraftDate(null)}
          onConfirm={() => {
            setDraftDate(null);
            onChange(draftDate);
          }}>
          <Row justify="center">
            <DateTimePicker
              {...buildPickerProps(draftDate, setDraftDate)}
              display="inline"
              accentColor={colors.primary}
            />
          </Row>
        </ConfirmSheet>
      )}
    </>
  );
};

export default DatePicker;
