import {Linking} from 'react-native';

export const dialPhone = phone =>
  Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`);

export const composeMail = email =>
  Linking.openURL(
    `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
  );
