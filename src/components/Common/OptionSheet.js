import {View} from 'react-native';
import OptionRow from './OptionRow';
import Sheet from './Sheet';

/**
 * A Sheet that picks one value and closes.
 *
 * Props: title, options (`value` and the props of OptionRow), value, onChange(value), onClose.
 */
const OptionSheet = ({title, options, value, onChange, onClose}) => (
  <Sheet title={title} onClose={onClose}>
    <View role="radiogroup" aria-label={title}>
      {options.map(({value: optionValue, ...option}) => (
        <OptionRow
          key={String(optionValue)}
          isSelected={optionValue === value}
          onPress={() => {
            onClose();
            onChange(optionValue);
          }}
          {...option}
        />
      ))}
    </View>
  </Sheet>
);

export default OptionSheet;
