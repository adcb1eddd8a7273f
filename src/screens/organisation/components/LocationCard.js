import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Button from '~components/Common/Button';
import Column from '~components/Common/Column';
import Icon from '~components/Common/Icon';
import IconTile from '~components/Common/IconTile';
import ListCard from '~components/Common/ListCard';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {formatCount} from '~domain/text';
import {spacing, TOUCH_TARGET} from '~theme';
import {formatAddress, joinParts} from '~utils/format';
import {LEVEL_ICONS} from '~utils/icons';

const TILE_SIZE = 38;

const UnitRow = ({unit}) => {
  const navigation = useNavigation();
  const {id, level, name, costCenterCode, rates} = unit;
  const isLocation = level === 'location';
  const ownSettings = joinParts(
    costCenterCode && `Cost centre ${costCenterCode}`,
    rates.length > 0 && formatCount(rates.length, 'own rate'),
  );
  return (
    <Touchable
      style={[styles.row, isLocation && styles.locationRow]}
      onPress={() => navigation.navigate('Unit', {id})}>
      {isLocation ? (
        <IconTile icon={LEVEL_ICONS.location} size={TILE_SIZE} />
      ) : (
        <Icon
          name={LEVEL_ICONS.department}
          color="textSecondary"
          style={styles.icon}
        />
      )}
      <Column isFlexible>
        <Text variant={isLocation ? 'cardTitle' : 'body'}>{name}</Text>
        {isLocation && <Text variant="meta">{formatAddress(unit)}</Text>}
        {ownSettings ? <Text variant="meta">{ownSettings}</Text> : null}
      </Column>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
};

/**
 * A location with its departments. Each row opens its unit.
 *
 * Props: location (with `departments`), onAddDepartments(location).
 */
const LocationCard = ({location, onAddDepartments}) => (
  <ListCard>
    <UnitRow unit={location} />
    <Column style={styles.departments}>
      {location.departments.map(department => (
        <UnitRow key={department.id} unit={department} />
      ))}
      <Button
        variant="link"
        icon="plus"
        label="Add departments"
        aria-label={`Add departments to ${location.name}`}
        style={styles.addButton}
        onPress={() => onAddDepartments(location)}
      />
    </Column>
  </ListCard>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
  },
  locationRow: {paddingVertical: 10},
  icon: {width: TILE_SIZE, textAlign: 'center'},
  departments: {paddingTop: spacing.xs},
  // Aligns the icon and the label with those of the department rows.
  addButton: {justifyContent: 'flex-start', gap: 22, paddingLeft: 9},
});

export default LocationCard;
