import {useState} from 'react';
import FilterSheet from '~components/Common/FilterSheet';
import SearchInput from '~components/Common/SearchInput';
import Text from '~components/Common/Text';
import {LIMITS} from '~domain/constants';

/**
 * Takes the city or postal code to filter by.
 *
 * Props: filter, onChange({area}), onClose.
 */
const AreaSheet = ({filter, onChange, onClose}) => {
  const [text, setText] = useState(filter.area ?? '');

  const applyArea = area => {
    onClose();
    onChange({area: area.trim() || undefined});
  };

  return (
    <FilterSheet
      title="Near"
      onClose={onClose}
      onClear={() => applyArea('')}
      onApply={() => applyArea(text)}>
      <Text color="textSecondary">
        Type a city, or the first characters of a postal code for a wider area.
      </Text>
      <SearchInput
        label="City or postal code"
        autoFocus
        maxLength={LIMITS.nameLength}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => applyArea(text)}
      />
    </FilterSheet>
  );
};

export default AreaSheet;
