import {useState} from 'react';
import Chip from './Chip';
import Column from './Column';
import DateInput from './DateInput';
import FilterSheet from './FilterSheet';
import Row from './Row';
import Text from './Text';

/**
 * Picks a date range, from presets or by its two optional ends.
 *
 * Props:
 * - title, onClose
 * - filter, onChange(range): `{from, to}`; an absent end is undefined
 * - presets (`{label, from, to}`), labels (`{from, to}`), minDate
 */
const DateRangeSheet = ({
  title,
  filter,
  presets,
  labels = {from: 'From', to: 'Until'},
  minDate,
  onChange,
  onClose,
}) => {
  const [range, setRange] = useState(filter);
  const isReversed = range.from > range.to;

  const applyRange = ({from, to}) => {
    onClose();
    onChange({from, to});
  };

  return (
    <FilterSheet
      title={title}
      onClose={onClose}
      onClear={() => applyRange({})}
      onApply={() => !isReversed && applyRange(range)}>
      <Row isWrapping role="radiogroup" aria-label="Period">
        {presets.map(preset => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.from === range.from && preset.to === range.to}
            onPress={() => applyRange(preset)}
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
              value={range[name]}
              minDate={minDate}
              hasError={isReversed}
              onChange={date => setRange({...range, [name]: date || undefined})}
            />
          </Column>
        ))}
      </Row>
      {isReversed && (
        <Text variant="meta" color="danger" role="alert">
          The last date cannot be before the first.
        </Text>
      )}
    </FilterSheet>
  );
};

export default DateRangeSheet;
