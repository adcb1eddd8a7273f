import SegmentedControl from '~components/Common/SegmentedControl';
import {CONTACT_TYPES} from '~domain/schemas/crm';
import {TYPE_LABELS} from '../contactLabels';

/**
 * Providers, Clients and Institutions, each with its count of pending contacts.
 *
 * Props: value, onChange(type), counts (the data of useContactCounts).
 */
const ContactTypeTabs = ({counts, ...props}) => (
  <SegmentedControl
    label="Contact type"
    options={CONTACT_TYPES.map(type => ({
      value: type,
      label: `${TYPE_LABELS[type]}s`,
      badgeCount: counts?.[type].pendingCount,
    }))}
    {...props}
  />
);

export default ContactTypeTabs;
