import {Fragment} from 'react';
import Chip from '~components/Common/Chip';
import Icon from '~components/Common/Icon';
import Row from '~components/Common/Row';
import {useUser} from '~context/SessionContext';

/**
 * The units that the user drilled into; each leads back to its level. Nothing shows at the top level.
 *
 * Props: path, actions (usePlanningState).
 */
const UnitPath = ({path, actions}) => {
  const {institutionName} = useUser();
  if (path.length === 0) {
    return null;
  }
  const names = [
    institutionName ?? 'All institutions',
    ...path.map(row => row.name),
  ];
  return (
    <Row gap="xs" isWrapping>
      {names.map((name, depth) => (
        <Fragment key={depth}>
          {depth > 0 && (
            <Icon name="chevron-right" size={16} color="textSecondary" />
          )}
          <Chip
            label={name}
            isSelected={depth === path.length}
            onPress={() => actions.truncatePath(depth)}
          />
        </Fragment>
      ))}
    </Row>
  );
};

export default UnitPath;
