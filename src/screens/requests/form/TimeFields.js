import {useWatch} from 'react-hook-form';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Chip from '~components/Common/Chip';
import Column from '~components/Common/Column';
import DateInput from '~components/Common/DateInput';
import Input from '~components/Common/Input';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import Field from '~components/Form/Field';
import {useToday} from '~context/SessionContext';
import {getDateLimits} from '~domain/occurrences';
import {readTime, resolveDraftDate} from '~domain/requestDraft';
import {findShift, listShifts} from '../shifts';

/** Props: those that Field passes to its children, and those of Input. */
const TimeInput = ({value, onChange, onBlur, inputRef, ...props}) => (
  <Input
    ref={inputRef}
    inputMode="numeric"
    selectTextOnFocus
    value={value}
    onChangeText={onChange}
    onBlur={() => {
      if ((readTime(value) ?? value) !== value) {
        onChange(readTime(value));
      }
      onBlur();
    }}
    {...props}
  />
);

/**
 * The shift presets, the date and the editable times. The three Fields are
 * nested, so that their errors get the full width below the row of inputs.
 *
 * Props: form (useRequestForm), label.
 */
const TimeFields = ({form, label}) => {
  const today = useToday();
  const {fontScale} = useWindowDimensions();
  const [level, date, startText, endText, weekdays] = useWatch({
    control: form.control,
    name: ['level', 'date', 'start', 'end', 'repeat.weekdays'],
  });
  const start = readTime(startText);
  const end = readTime(endText);
  const selectedShift = findShift({level, start, end});
  const isOvernight = end < start;

  const renderInputs = (dateField, startField, endField) => (
    <Row isWrapping>
      <Column style={[styles.date, {flexBasis: 150 * fontScale}]}>
        <DateInput
          label="Date"
          value={resolveDraftDate(
            {date, start: startText, repeat: {weekdays}},
            form.clock,
          )}
          {...getDateLimits(today)}
          hasError={dateField.hasError}
          onChange={dateField.onChange}
        />
      </Column>
      <Row gap="xs" style={[styles.times, {flexBasis: 182 * fontScale}]}>
        <TimeInput label="Start" style={styles.start} {...startField} />
        <Text aria-hidden>–</Text>
        <TimeInput
          label="End"
          style={styles.end}
          trailing={
            isOvernight && (
              <Text variant="meta" role="img" aria-label="Ends the next day">
                +1
              </Text>
            )
          }
          {...endField}
        />
      </Row>
    </Row>
  );

  return (
    <Field form={form} name="date" label={label}>
      {dateField => (
        <Column gap="sm">
          <Row role="radiogroup" aria-label="Time of day" isWrapping>
            {listShifts(level).map(shift => (
              <Chip
                key={shift.label}
                role="radio"
                label={shift.label}
                icon={shift.icon}
                isFlexible
                isSelected={shift === selectedShift}
                onPress={() =>
                  form.applyValues({start: shift.start, end: shift.end})
                }
              />
            ))}
          </Row>
          <Field form={form} name="start">
            {startField => (
              <Field form={form} name="end">
                {endField => renderInputs(dateField, startField, endField)}
              </Field>
            )}
          </Field>
        </Column>
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  date: {flexGrow: 3, flexShrink: 1},
  times: {flexGrow: 1, flexShrink: 1},
  start: {flex: 3},
  end: {flex: 4.4},
});

export default TimeFields;
