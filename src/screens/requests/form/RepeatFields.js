import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Chip from '~components/Common/Chip';
import Column from '~components/Common/Column';
import DateInput from '~components/Common/DateInput';
import Row from '~components/Common/Row';
import Field from '~components/Form/Field';
import {useToday} from '~context/SessionContext';
import {getDateLimits} from '~domain/occurrences';
import {
  resolveDraftDate,
  resolveRepeatEnd,
  WEEK_COUNTS,
} from '~domain/requestDraft';
import {WEEKDAY_NAMES} from '../describeRequest';

const toggleWeekday = (weekdays, weekday) =>
  weekdays.includes(weekday)
    ? weekdays.filter(other => other !== weekday)
    : [...weekdays, weekday].sort();

/** A number of weeks, or a last date. Props: form. */
const PeriodField = ({form}) => {
  const today = useToday();
  const weekCount = useWatch({control: form.control, name: 'repeat.weekCount'});

  // "Until" starts from the end of the period that was chosen before it.
  const changeWeekCount = count => {
    const draft = form.getValues();
    form.applyValues({
      'repeat.until': resolveRepeatEnd(
        resolveDraftDate(draft, form.clock),
        draft.repeat,
      ),
      'repeat.weekCount': count,
    });
  };

  return (
    <Field form={form} name="repeat.until">
      {({value, onChange, hasError}) => (
        <Column gap="sm">
          <Row role="radiogroup" aria-label="Repeat for" gap="xs">
            {[...WEEK_COUNTS, null].map(count => (
              <Chip
                key={String(count)}
                role="radio"
                label={count ? `${count} weeks` : 'Until…'}
                isFlexible
                isSelected={count === weekCount}
                style={styles.chip}
                onPress={() => changeWeekCount(count)}
              />
            ))}
          </Row>
          {!weekCount && (
            <DateInput
              label="Last date"
              {...getDateLimits(today)}
              {...{value, onChange, hasError}}
            />
          )}
        </Column>
      )}
    </Field>
  );
};

/**
 * The weekdays on which a request repeats and, once one is chosen, for how long.
 *
 * Props: form (useRequestForm), label.
 */
const RepeatFields = ({form, label}) => (
  <Field form={form} name="repeat.weekdays" label={label}>
    {({value: weekdays, onChange}) => (
      <Column gap="sm">
        <Row role="group" aria-label={label} gap="xs">
          {WEEKDAY_NAMES.map((name, index) => (
            <Chip
              key={name}
              role="checkbox"
              aria-label={name}
              label={name.slice(0, 2)}
              isFlexible
              isSelected={weekdays.includes(index + 1)}
              style={styles.chip}
              onPress={() => onChange(toggleWeekday(weekdays, index + 1))}
            />
          ))}
        </Row>
        {weekdays.length > 0 && <PeriodField form={form} />}
      </Column>
    )}
  </Field>
);

const styles = StyleSheet.create({chip: {flexBasis: 0, paddingHorizontal: 0}});

export default RepeatFields;
