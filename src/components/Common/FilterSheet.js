import Button from './Button';
import Row from './Row';
import Sheet from './Sheet';

/**
 * A Sheet that applies or clears one filter.
 *
 * Props: those of Sheet, onApply, onClear.
 */
const FilterSheet = ({onApply, onClear, ...props}) => (
  <Sheet
    footer={
      <Row align="stretch">
        <Button
          isFlexible
          variant="secondary"
          label="Clear"
          onPress={onClear}
        />
        <Button isFlexible label="Apply" onPress={onApply} />
      </Row>
    }
    {...props}
  />
);

export default FilterSheet;
