import {useState} from 'react';
import {
  describeExperience,
  formatCandidateName,
} from '~components/Candidate/describeCandidate';
import {formatDate} from '~domain/dates';
import {useDraftCandidates} from '~hooks/useCandidates';
import {useDebouncedValue} from '~hooks/useDebouncedValue';
import SearchSheet from './SearchSheet';

export const NO_PREFERENCE_LABEL = 'Open to everyone';

/**
 * Picks a preferred provider from the ranked candidates, or none.
 *
 * Props: filter (as useDraftCandidates takes it), value, onChange(candidate or null), onClose.
 */
const CandidatePickerSheet = ({filter, ...props}) => {
  const [search, setSearch] = useState('');
  const query = useDraftCandidates({
    ...filter,
    search: useDebouncedValue(search),
  });
  return (
    <SearchSheet
      title={`Free on ${formatDate(filter.date)}`}
      searchLabel="Search by name"
      search={search}
      onSearchChange={setSearch}
      query={query}
      defaultOption={{
        icon: 'account-group-outline',
        label: NO_PREFERENCE_LABEL,
        description: 'The first qualified person to respond gets it',
      }}
      describeItem={candidate => ({
        icon:
          candidate.completedCount > 0
            ? 'account-star-outline'
            : 'account-outline',
        label: formatCandidateName(candidate),
        description: describeExperience(candidate),
      })}
      empty={{
        icon: 'account-search-outline',
        title: search ? 'Nobody with that name is free' : 'Nobody is free',
        message: 'Try another time, or leave the request open to everyone.',
      }}
      {...props}
    />
  );
};

export default CandidatePickerSheet;
