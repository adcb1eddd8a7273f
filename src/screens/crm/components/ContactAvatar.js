import Avatar from '~components/Common/Avatar';
import IconTile from '~components/Common/IconTile';
import {LEVEL_ICONS} from '~utils/icons';
import {getContactName} from '../contactLabels';

/**
 * A person's initials, or an institution's icon.
 *
 * Props: contact, size.
 */
const ContactAvatar = ({contact, size}) =>
  contact.type === 'institution' ? (
    <IconTile icon={LEVEL_ICONS.institution} size={size} />
  ) : (
    <Avatar name={getContactName(contact)} size={size} />
  );

export default ContactAvatar;
