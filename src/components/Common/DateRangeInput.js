import Chip from './Chip';
import Column from './Column';
import DateInput from './DateInput';
import Row from './Row';
import Text from './Text';

/**
 * Preset chips above the two optional ends of a date range.
 *
 * Props:
 * - value, onChange(value): `{from, to}`; an absent end is undefined
 * - presets (`{label, from, to}`), onPresetPress(preset)
 * - labels (`{from, to}`), minDate
 */
const DateRangeInput = ({
  value,
  onChange,
  presets,
  onPresetPress,
  labels,
  minDate,
}) => (
  <>
    <Row isWrapping role="radiogroup" aria-label="Period">
      {presets.map(preset => (
        <Chip
          key={preset.label}
          role="radio"
          label={preset.label}
          isSelected={preset.from === value.from && preset.to === value.to}
          onPress={() => onPresetPress(preset)}
        />
      ))}
    </Row>
    <Row align="flex-start">
      {['from', 'to'].map(name => (
        <Column key={name} gap="xs" isFlexible>
          <Text variant="label">{labels[name]}</Text>
          <DateInput
            label={labels[name]}
            placeholder="Any date"
            value={value[name]}
            minDate={minDate}
            hasError={value.from > value.to}
            onChange={date => onChange({...value, [name]: date || undefined})}
          />
        </Column>
      ))}
    </Row>
  </>
);

export default DateRangeInput;
