import Button from '~components/Common/Button';
import {useUpdateUnit} from '~hooks/useUnits';

/**
 * Restores an archived location or department.
 *
 * Props: unit (`{id, level, name}`), and those of Button.
 */
const RestoreButton = ({unit: {id, level, name}, ...props}) => {
  const update = useUpdateUnit();
  return (
    <Button
      label="Restore"
      aria-label={`Restore ${name}`}
      isCompact
      isLoading={update.isPending}
      requiresConnection
      onPress={() =>
        update.submit(
          {id, level, archived: false},
          {successMessage: `${name} is restored.`},
        )
      }
      {...props}
    />
  );
};

export default RestoreButton;
