import Pill from '~components/Common/Pill';

/**
 * Shows whether a coordinator has confirmed a qualification.
 *
 * Props: isConfirmed.
 */
const QualificationPill = ({isConfirmed}) => (
  <Pill
    label={isConfirmed ? 'Confirmed' : 'Awaiting check'}
    tone={isConfirmed ? 'success' : 'warning'}
  />
);

export default QualificationPill;
