import {StyleSheet} from 'react-native';
import Column from '~components/Common/Column';
import ListCard from '~components/Common/ListCard';
import Text from '~components/Common/Text';
import {spacing} from '~theme';

/**
 * The arrival instructions and notes of a service. It renders nothing without either.
 *
 * Props: service.
 */
const NotesCard = ({service}) => {
  const sections = [
    {title: 'When you arrive', text: service.arrivalInstructions},
    {title: 'Notes', text: service.notes},
  ].filter(section => section.text);
  return (
    sections.length > 0 && (
      <ListCard>
        {sections.map(({title, text}) => (
          <Column key={title} gap="xs" style={styles.section}>
            <Text variant="cardTitle" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text color="textSecondary" selectable>
              {text}
            </Text>
          </Column>
        ))}
      </ListCard>
    )
  );
};

const styles = StyleSheet.create({section: {paddingVertical: spacing.md}});

export default NotesCard;
