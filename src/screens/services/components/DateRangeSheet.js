import {useState} from 'react';
import DateRangeInput from '~components/Common/DateRangeInput';
import Text from '~components/Common/Text';
import {useToday} from '~context/SessionContext';
import {listDatePresets} from '../dateFilter';
import FilterSheet from './FilterSheet';

/**
 * Picks a date range, from presets or by its ends.
 *
 * Props: filter, onChange({from, to}), onClose.
 */
const DateRangeSheet = ({filter, onChange, onClose}) => {
  const today = useToday();
  const [range, setRange] = useState(filter);
  const isReversed = range.from > range.to;

  const applyRange = ({from, to}) => {
    onClose();
    onChange({from, to});
  };

  return (
    <FilterSheet
      title="Dates"
      onClose={onClose}
      onClear={() => applyRange({})}
      onApply={() => !isReversed && applyRange(range)}>
      <DateRangeInput
        value={range}
        onChange={setRange}
        presets={listDatePresets(today)}
        onPresetPress={applyRange}
        labels={{from: 'From', to: 'Until'}}
        minDate={today}
      />
      {isReversed && (
        <Text variant="meta" color="danger" role="alert">
          The last date cannot be before the first.
        </Text>
      )}
    </FilterSheet>
  );
};

export default DateRangeSheet;
