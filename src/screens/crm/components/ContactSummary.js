import {useNavigation} from '@react-navigation/native';
import Button from '~components/Common/Button';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import Icon from '~components/Common/Icon';
import IconButton from '~components/Common/IconButton';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {formatDate} from '~domain/dates';
import {composeMail, dialPhone} from '~utils/links';
import {getContactName} from '../contactLabels';
import ContactAvatar from './ContactAvatar';

const CHANNELS = [
  {
    key: 'phone',
    icon: 'phone-outline',
    label: 'Call',
    placeholder: 'No phone number',
    openLink: dialPhone,
  },
  {
    key: 'email',
    icon: 'email-outline',
    label: 'E-mail',
    placeholder: 'No e-mail address',
    openLink: composeMail,
  },
];

/**
 * A contact's name and status, with Call, E-mail and Edit. An institution without
 * a number or address of its own is reached through its first admin.
 *
 * Props: contact.
 */
const ContactSummary = ({contact}) => {
  const navigation = useNavigation();
  const channels = CHANNELS.map(channel => {
    const owner = [contact, ...(contact.admins ?? [])].find(
      candidate => candidate[channel.key],
    );
    const suffix = owner === contact ? '' : ' (admin)';
    return {...channel, value: owner?.[channel.key], suffix};
  });
  return (
    <Card
      footer={
        <Row>
          {channels.map(({key, icon, label, value, openLink}) => (
            <Button
              key={key}
              {...{icon, label}}
              variant="secondary"
              isCompact
              isFlexible
              isDisabled={!value}
              onPress={() => openLink(value)}
            />
          ))}
        </Row>
      }>
      <Row gap="md" align="flex-start">
        <ContactAvatar contact={contact} size={52} />
        <Column gap="xs" isFlexible>
          <Text variant="section" role="heading" aria-level={2}>
            {getContactName(contact)}
          </Text>
          <Row isWrapping>
            <Pill status={contact.status} />
            <Text variant="meta">
              {`Since ${formatDate(contact.createdAt, 'd LLL yyyy')}`}
            </Text>
          </Row>
        </Column>
      </Row>
      <Row>
        <Column gap="xs" isFlexible>
          {channels.map(({key, icon, value, suffix, placeholder}) => (
            <Row key={key}>
              <Icon name={icon} size={16} color="textSecondary" />
              <Text
                isFlexible
                selectable
                color={value ? 'textPrimary' : 'textSecondary'}>
                {value ? value + suffix : placeholder}
              </Text>
            </Row>
          ))}
        </Column>
        <IconButton
          icon="pencil-outline"
          label="Edit contact"
          onPress={() => navigation.navigate('EditContact', {id: contact.id})}
        />
      </Row>
    </Card>
  );
};

export default ContactSummary;
