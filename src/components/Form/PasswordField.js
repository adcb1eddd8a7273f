import {useState} from 'react';
import {StyleSheet} from 'react-native';
import IconButton from '~components/Common/IconButton';
import {spacing} from '~theme';
import TextField from './TextField';

/**
 * A TextField with hidden text and a button that shows it.
 *
 * Props: those of TextField, isNew (lets a password manager propose one).
 */
const PasswordField = ({isNew, ...props}) => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textSecondary"
          style={styles.toggle}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({toggle: {marginRight: -spacing.md}});

export default PasswordField;
