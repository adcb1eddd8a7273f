import {useState} from 'react';
import Button from '~components/Common/Button';
import Chip from '~components/Common/Chip';
import Column from '~components/Common/Column';
import DateInput from '~components/Common/DateInput';
import Row from '~components/Common/Row';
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
      <Row isWrapping role="radiogroup" aria-label="Period">
        {presets.map(preset => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.from === dates.from && preset.to === dates.to}
            onPress={() => applyPeriod(preset)}
          />
        ))}
      </Row>
      <Row align="flex-start">
        {Object.entries(DATE_LABELS).map(([name, label]) => (
          <Column key={name} gap="xs" isFlexible>
            <Text variant="label">{label}</Text>
            <DateInput
              label={label}
              placeholder="Any date"
              value={dates[name] ?? ''}
              hasError={isReversed}
              onChange={date => setDates({...dates, [name]: date || undefined})}
            />
          </Column>
        ))}
      </Row>
      {isReversed && (
        <Text variant="meta" color="danger" role="alert">
          The last date cannot be before the first.
        </Text>
      )}
    </Sheet>
  );
};

export default PeriodSheet;
