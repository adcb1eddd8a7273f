import Chip from '~components/Common/Chip';
import ChipRow from '~components/Common/ChipRow';
import Column from '~components/Common/Column';
import Row from '~components/Common/Row';
import SearchInput from '~components/Common/SearchInput';
import {useToday} from '~context/SessionContext';
import {LIMITS} from '~domain/constants';
import {findPeriodPreset} from '~utils/periods';

const STATUS_OPTIONS = [
  {label: 'All'},
  {label: 'Outstanding', status: 'outstanding'},
  {label: 'Overdue', status: 'overdue'},
  {label: 'Paid', status: 'paid'},
  {label: 'Credited', status: 'credited'},
  {label: 'Drafts', status: 'draft'},
];

/**
 * Search, period and status of the invoice list.
 *
 * Props: filter (`{search, status, from, to}`), onChange(changes), onPeriodPress.
 */
const InvoiceFilters = ({filter, onChange, onPeriodPress}) => {
  const today = useToday();
  const hasPeriod = Boolean(filter.from || filter.to);
  const periodLabel = findPeriodPreset(filter, today)?.label ?? 'Custom';
  return (
    <>
      <Row align="stretch">
        <Column isFlexible>
          <SearchInput
            label="Search invoices"
            placeholder="Number, name"
            maxLength={LIMITS.nameLength}
            value={filter.search}
            onChangeText={search => onChange({search})}
          />
        </Column>
        <Chip
          icon="calendar"
          label={hasPeriod ? periodLabel : 'Period'}
          isSelected={hasPeriod}
          hasChevron
          onPress={onPeriodPress}
        />
      </Row>
      <ChipRow role="radiogroup" aria-label="Status">
        {STATUS_OPTIONS.map(({label, status}) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={status === filter.status}
            onPress={() => onChange({status})}
          />
        ))}
      </ChipRow>
    </>
  );
};

export default InvoiceFilters;
