import Button from '~components/Common/Button';
import IconTile from '~components/Common/IconTile';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import {ROLE_LABELS} from '~domain/labels';

const ROLE_DETAILS = {
  provider: {
    icon: 'medical-bag',
    tone: 'warning',
    description: 'I work in care as a freelancer',
  },
  institution_admin: {
    icon: 'domain',
    tone: 'info',
    description: 'I arrange staff for a care institution',
  },
  planner: {
    icon: 'calendar-month-outline',
    tone: 'offer',
    description: 'I plan for a location or department',
  },
  client: {
    icon: 'home-heart',
    tone: 'success',
    description: 'I need care at home',
  },
  agency: {
    icon: 'account-tie-outline',
    tone: 'neutral',
    description: 'I work for a mediation agency',
  },
};

/**
 * A role to pick, or the picked role with a Change button.
 *
 * Props: role, and either onSelect or onChange.
 */
const RoleCard = ({role, onSelect, onChange}) => {
  const {icon, tone, description} = ROLE_DETAILS[role];
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} size={onSelect ? 52 : 38} />}
        title={ROLE_LABELS[role]}
        subtitle={onSelect && description}
        onPress={onSelect}
        action={
          onChange && (
            <Button
              variant="link"
              label="Change"
              aria-label="Change role"
              onPress={onChange}
            />
          )
        }
      />
    </ListCard>
  );
};

export default RoleCard;
