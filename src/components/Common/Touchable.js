import {Pressable, StyleSheet} from 'react-native';

// react-native-web activates these roles with Enter only; WAI-ARIA also requires Space.
const SPACE_KEY_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

function handleSpaceKey(event, {role, disabled, onPress}) {
  if (event.key === ' ' && SPACE_KEY_ROLES.includes(role) && !disabled) {
    event.preventDefault();
    if (!event.repeat) {
      onPress(event);
    }
  }
}

/** A Pressable with the button role and pressed feedback. */
const Touchable = ({style, ...props}) => (
  <Pressable
    role="button"
    style={({pressed}) => [styles.touchable, style, pressed && styles.pressed]}
    onKeyDown={event => handleSpaceKey(event, props)}
    {...props}
  />
);

const styles = StyleSheet.create({
  // The gap keeps the focus ring visible around a dark control.
  touchable: {outlineOffset: 2},
  pressed: {opacity: 0.7},
});

export default Touchable;
