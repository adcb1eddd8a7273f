import {StyleSheet} from 'react-native';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Tag from '~components/Common/Tag';
import Text from '~components/Common/Text';
import {formatCount} from '~domain/text';
import {colors} from '~theme';
import {joinParts} from '~utils/format';
import {LEVEL_ICONS, QUALIFICATION_ICON} from '~utils/icons';
import {getContactName} from '../contactLabels';
import ContactAvatar from './ContactAvatar';

function listTags(contact) {
  const {status, qualifications = [], unconfirmedQualifications} = contact;
  return [
    ...qualifications.map(name =>
      status !== 'pending' && unconfirmedQualifications.includes(name) ? (
        <Pill key={name} tone="warning" label={`To confirm: ${name}`} />
      ) : (
        <Tag key={name} icon={QUALIFICATION_ICON} label={name} />
      ),
    ),
    contact.type === 'institution' && (
      <Tag
        key="locationCount"
        icon={LEVEL_ICONS.location}
        label={formatCount(contact.locationCount, 'location')}
      />
    ),
    !contact.hasLogin && (
      <Tag key="hasLogin" icon="account-off-outline" label="No login" />
    ),
  ].filter(Boolean);
}

/**
 * A contact in the list.
 *
 * Props: contact (a list item), isSelected, onPress.
 */
const ContactCard = ({contact, isSelected, onPress}) => {
  const tags = listTags(contact);
  return (
    <Card
      aria-current={isSelected}
      style={isSelected && styles.selected}
      onPress={onPress}>
      <Row gap="md">
        <ContactAvatar contact={contact} />
        <Column isFlexible>
          <Row>
            <Text variant="cardTitle" numberOfLines={2} isFlexible>
              {getContactName(contact)}
            </Text>
            <Pill status={contact.status} />
          </Row>
          <Text variant="meta" numberOfLines={1}>
            {joinParts(
              contact.city,
              contact.phone || (contact.name && contact.email),
            ) || 'No details yet'}
          </Text>
        </Column>
      </Row>
      {tags.length > 0 && (
        <Row isWrapping style={styles.tags}>
          {tags}
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  tags: {gap: 6},
});

export default ContactCard;
