import Chip from '~components/Common/Chip';
import ChipRow from '~components/Common/ChipRow';
import DateRangeSheet from '~components/Common/DateRangeSheet';
import {useToday} from '~context/SessionContext';
import {QUALIFICATION_ICON} from '~utils/icons';
import {formatDateFilter, listDatePresets} from '../dateFilter';
import AreaSheet from './AreaSheet';
import QualificationSheet from './QualificationSheet';

const DatesSheet = props => {
  const today = useToday();
  return (
    <DateRangeSheet
      title="Dates"
      presets={listDatePresets(today)}
      minDate={today}
      {...props}
    />
  );
};

const CHIPS = [
  {
    name: 'Dates',
    icon: 'calendar',
    Sheet: DatesSheet,
    formatValue: formatDateFilter,
  },
  {
    name: 'Near',
    icon: 'map-marker-outline',
    Sheet: AreaSheet,
    formatValue: filter => filter.area,
  },
  {
    name: 'Qualification',
    icon: QUALIFICATION_ICON,
    Sheet: QualificationSheet,
    formatValue: filter => filter.qualification,
  },
];

/**
 * The filters of Open services. The screen mounts a chip's `Sheet`, because a list remounts its header on rotation.
 *
 * Props: filter (`{from, to, area, qualification}`), onPress(chip).
 */
const FilterChips = ({filter, onPress}) => {
  const today = useToday();
  return (
    <ChipRow>
      {CHIPS.map(chip => {
        const text = chip.formatValue(filter, today);
        return (
          <Chip
            key={chip.name}
            icon={chip.icon}
            label={text ?? chip.name}
            aria-label={text ? `${chip.name}: ${text}` : chip.name}
            isSelected={Boolean(text)}
            hasChevron
            onPress={() => onPress(chip)}
          />
        );
      })}
    </ChipRow>
  );
};

export default FilterChips;
