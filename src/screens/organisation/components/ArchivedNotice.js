import Notice from '~components/Common/Notice';
import RestoreButton from './RestoreButton';

/**
 * Says that a unit or its location is archived, with Restore. Renders nothing otherwise.
 *
 * Props: unit (from useUnit).
 */
const ArchivedNotice = ({unit}) => {
  const archivedUnit = unit.locationArchived
    ? {id: unit.locationId, level: 'location', name: unit.locationName}
    : unit.archived && unit;
  return archivedUnit ? (
    <Notice
      tone="warning"
      icon="archive-outline"
      title={`${archivedUnit.name} is archived`}
      message={`This ${unit.level} cannot get new requests.`}>
      <RestoreButton unit={archivedUnit} variant="secondary" />
    </Notice>
  ) : null;
};

export default ArchivedNotice;
