import {useState} from 'react';
import Button from '~components/Common/Button';
import DateRangeInput from '~components/Common/DateRangeInput';
import Sheet from '~components/Common/Sheet';
import Text from '~components/Common/Text';
import {useToday} from '~context/SessionContext';
import {listPeriodPresets} from '~utils/periods';

const DATE_LABELS = {from: 'Issued from', to: 'Issued until'};

/**
 * Picks the issue dates of the invoice list: a preset, or two dates.
 *
 * Props: period (`{from, to}`, each optional), onChange(period), onClose.
 */
const PeriodSheet = ({period, onChange, onClose}) => {
  const presets = [{label: 'Any time'}, ...listPeriodPresets(useToday())];
  const [dates, setDates] = useState(period);
  const isReversed = dates.from > dates.to;
  const applyPeriod = ({from, to}) => {
    onClose();
    onChange({from, to});
  };
  return (
    <Sheet
      title="Period"
      onClose={onClose}
      footer={
        <Button
          label="Show invoices"
          isDisabled={isReversed}
          onPress={() => applyPeriod(dates)}
        />
      }>
      <DateRangeInput
        value={dates}
        onChange={setDates}
        presets={presets}
        onPresetPress={applyPeriod}
        labels={DATE_LABELS}
      />
      {isReversed && (
        <Text variant="meta" color="danger" role="alert">
          The last date cannot be before the first.
        </Text>
      )}
    </Sheet>
  );
};

export default PeriodSheet;
