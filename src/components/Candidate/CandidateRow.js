import Avatar from '~components/Common/Avatar';
import ListRow from '~components/Common/ListRow';
import {describeExperience, formatCandidateName} from './describeCandidate';

/**
 * A candidate with the reason for their rank.
 *
 * Props: candidate, and those of ListRow, such as `action`.
 */
const CandidateRow = ({candidate, ...props}) => {
  const name = formatCandidateName(candidate);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={describeExperience(candidate)}
      {...props}
    />
  );
};

export default CandidateRow;
