import ProgressBar from '~components/Common/ProgressBar';
import Section from '~components/Common/Section';

const STEP_COUNT = 2;

/**
 * The heading of a step of the correction flow.
 *
 * Props: step (from 1), title, description.
 */
const CorrectionHeading = ({step, title, description}) => (
  <Section
    title={`Step ${step} of ${STEP_COUNT}: ${title}`}
    description={description}>
    <ProgressBar
      label="Correction steps"
      tone="accent"
      value={step}
      max={STEP_COUNT}
    />
  </Section>
);

export default CorrectionHeading;
