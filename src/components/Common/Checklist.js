import {StyleSheet} from 'react-native';
import {spacing} from '~theme';
import ListCard from './ListCard';
import ListRow from './ListRow';
import ProgressBar from './ProgressBar';
import Section from './Section';
import Text from './Text';

/**
 * Set-up steps with their progress.
 *
 * Props: title, steps (`{title, subtitle, icon, isDone, onPress}`).
 */
const Checklist = ({title, steps}) => {
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <ListCard>
      <Section
        title={title}
        style={styles.header}
        action={
          <Text variant="meta">{`${doneCount} of ${steps.length} done`}</Text>
        }>
        <ProgressBar
          value={doneCount}
          max={steps.length}
          label={title}
          tone="success"
        />
      </Section>
      {steps.map(({isDone, ...step}) => (
        <ListRow
          key={step.title}
          {...step}
          {...(isDone && {icon: 'check', tone: 'success', subtitle: 'Done'})}
        />
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({header: {paddingVertical: spacing.md}});

export default Checklist;
