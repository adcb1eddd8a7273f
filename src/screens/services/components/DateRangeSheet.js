import {useState} from 'react';
import Chip from '~components/Common/Chip';
import Column from '~components/Common/Column';
import DateInput from '~components/Common/DateInput';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useToday} from '~context/SessionContext';
import {listDatePresets} from '../dateFilter';
import FilterSheet from './FilterSheet';

const BoundInput = props => (
  <Column gap="xs" isFlexible>
    <Text variant="label">{props.label}</Text>
    <DateInput placeholder="Any date" {...props} />
  </Column>
);

/**
 * Picks a date range, from presets or by its ends.
 *
 * Props: filter, onChange({from, to}), onClose.
 */
const DateRangeSheet = ({filter, onChange, onClose}) => {
  const today = useToday();
  const [{from, to}, setRange] = useState(filter);

  const applyRange = range => {
    onClose();
    onChange({from: range.from || undefined, to: range.to || undefined});
  };

  return (
    <FilterSheet
      title="Dates"
      onClose={onClose}
      onClear={() => applyRange({})}
      onApply={() =>
        applyRange(to && from > to ? {from: to, to: from} : {from, to})
      }>
      <Row isWrapping>
        {listDatePresets(today).map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.from === from && preset.to === to}
            onPress={() => applyRange(preset)}
          />
        ))}
      </Row>
      <Row align="flex-start">
        <BoundInput
          label="From"
          value={from}
          minDate={today}
          onChange={date => setRange({from: date, to})}
        />
        <BoundInput
          label="Until"
          value={to}
          minDate={from || today}
          onChange={date => setRange({from, to: date})}
        />
      </Row>
    </FilterSheet>
  );
};

export default DateRangeSheet;
