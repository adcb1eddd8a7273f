import StatCards from '~components/Common/StatCards';
import {useUser} from '~context/SessionContext';
import {formatMoney} from '~domain/money';
import {formatCount} from '~domain/text';

/**
 * The totals above the invoice list.
 *
 * Props: summary (useInvoiceSummary), onSelect(status) for the list filter of a pressed card.
 */
const InvoiceStats = ({summary, onSelect}) => {
  const isPlanner = useUser().role === 'planner';
  const createStat = (status, label, icon, tone) => ({
    label,
    icon,
    tone: Number(summary[status].amount) > 0 ? tone : undefined,
    value: formatMoney(summary[status].amount),
    caption: isPlanner
      ? 'Your units, excl. VAT'
      : formatCount(summary[status].count, 'invoice'),
    onPress: () => onSelect(status),
  });
  return (
    <StatCards
      stats={[
        createStat('outstanding', 'Outstanding', 'clock-outline'),
        createStat('overdue', 'Overdue', 'alert-circle-outline', 'danger'),
        createStat('paid', 'Paid', 'check-circle-outline', 'success'),
        {
          label: 'Not yet invoiced',
          icon: 'file-clock-outline',
          value: formatMoney(summary.unbilled.amount),
          caption: `${summary.unbilled.hours} h, excl. VAT`,
          onPress: () => onSelect('draft'),
        },
      ]}
    />
  );
};

export default InvoiceStats;
