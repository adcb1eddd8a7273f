import {useState} from 'react';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import IconButton from '~components/Common/IconButton';
import IconTile from '~components/Common/IconTile';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Tag from '~components/Common/Tag';
import Text from '~components/Common/Text';
import {formatCount} from '~domain/text';
import {formatAddress} from '~utils/format';
import {LEVEL_ICONS} from '~utils/icons';
import EditUnitSheet from './EditUnitSheet';
import {filterLocations} from './filterLocations';

/**
 * The root of the unit tree: billing details, size, and Edit.
 *
 * Props: institution (from useInstitution).
 */
const InstitutionCard = ({institution}) => {
  const [isEditing, setIsEditing] = useState(false);
  const {name, billingAddress, costCenterCode, status} = institution;
  const {activeLocations} = filterLocations(institution.locations, '');
  const departments = activeLocations.flatMap(location => location.departments);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={LEVEL_ICONS.institution} tone="accent" />
        <Column isFlexible>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="meta">
            {formatAddress({...institution, address: billingAddress}) ||
              'No billing address yet'}
          </Text>
        </Column>
        <IconButton
          icon="pencil-outline"
          label="Edit institution"
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <Row isWrapping>
        <Tag
          icon={LEVEL_ICONS.location}
          label={formatCount(activeLocations.length, 'location')}
        />
        <Tag
          icon={LEVEL_ICONS.department}
          label={formatCount(departments.length, 'department')}
        />
        {costCenterCode ? (
          <Tag icon="pound" label={`Cost centre ${costCenterCode}`} />
        ) : null}
        {status === 'pending' && (
          <Pill status="pending" label="Not yet verified" />
        )}
      </Row>
      {isEditing && (
        <EditUnitSheet unit={institution} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
};

export default InstitutionCard;
