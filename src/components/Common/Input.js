import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {colors, MAX_FONT_SCALE, TOUCH_TARGET, typography} from '~theme';
import InputFrame from './InputFrame';

/**
 * A TextInput in an InputFrame.
 *
 * Props: those of TextInput, label (for screen readers), icon, trailing, hasError.
 */
const Input = ({label, icon, trailing, hasError, onBlur, style, ...props}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame
      icon={icon}
      isFocused={isFocused}
      hasError={hasError}
      isDisabled={props.readOnly}
      style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // InputFrame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 92, paddingVertical: 11, textAlignVertical: 'top'},
});

export default Input;
