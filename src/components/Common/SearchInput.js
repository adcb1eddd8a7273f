import {StyleSheet} from 'react-native';
import IconButton from './IconButton';
import Input from './Input';

/**
 * Props: label (also the placeholder), value, onChangeText.
 */
const SearchInput = ({label, value, onChangeText, style, ...props}) => (
  <Input
    icon="magnify"
    label={label}
    placeholder={label}
    value={value}
    onChangeText={onChangeText}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    style={[styles.frame, style]}
    trailing={
      value ? (
        <IconButton
          icon="close"
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      ) : null
    }
    {...props}
  />
);

const styles = StyleSheet.create({frame: {paddingRight: 0}});

export default SearchInput;
