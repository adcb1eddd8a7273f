import Section from '~components/Common/Section';
import SwitchRow from '~components/Common/SwitchRow';
import TeamListCard from '~components/Team/TeamListCard';
import {useIsOnline} from '~context/ConnectionContext';
import {hasScopeEntry, toggleScope} from '~domain/unitTree';
import {useMembers, useSetPlannerScopes} from '~hooks/useTeam';

/**
 * A switch per planner that adds a location or department to their scope. Renders nothing without planners.
 *
 * Props: unit (from useUnit).
 */
const UnitPlanners = ({unit}) => {
  const query = useMembers(unit.institutionId);
  const scopeChange = useSetPlannerScopes();
  // A change sends the whole scope, so the switches wait for the list that reflects the previous one.
  const isLocked = !useIsOnline() || scopeChange.isPending || query.isFetching;
  if (!query.data?.items.some(member => member.role === 'planner')) {
    return null;
  }

  const renderPlanner = ({id, role, name, email, scopes}) => {
    const hasWholeLocation = hasScopeEntry(scopes, unit.parentId);
    return (
      role === 'planner' && (
        <SwitchRow
          key={id}
          label={name || email}
          description={
            hasWholeLocation ? `Plans for all of ${unit.locationName}` : null
          }
          value={hasWholeLocation || hasScopeEntry(scopes, unit.id)}
          isDisabled={hasWholeLocation || isLocked}
          onChange={() =>
            scopeChange.submit({
              id,
              scopes: toggleScope(scopes, {locationId: unit.id, ...unit}),
            })
          }
        />
      )
    );
  };

  return (
    <Section
      title="Planners"
      description={`Who requests and approves hours for this whole ${unit.level}.`}>
      <TeamListCard query={query} renderItem={renderPlanner} />
    </Section>
  );
};

export default UnitPlanners;
