import {formatCount} from '~domain/text';

export const formatCandidateName = ({name}) => name || 'Care provider';

/** Returns the reason for a candidate's rank, such as "12 services in this department". */
export function describeExperience({
  departmentCount,
  locationCount,
  completedCount,
}) {
  const [count, suffix] =
    [
      [departmentCount, 'in this department'],
      [locationCount, 'at this location'],
      [completedCount, 'completed here'],
    ].find(([serviceCount]) => serviceCount > 0) ?? [];
  return count
    ? `${formatCount(count, 'service')} ${suffix}`
    : 'Has not worked here yet';
}
