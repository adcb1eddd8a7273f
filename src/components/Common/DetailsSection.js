import {StyleSheet} from 'react-native';
import Button from './Button';
import Card from './Card';
import Column from './Column';
import Section from './Section';
import Text from './Text';

/**
 * Labelled values in a card, with an Edit button beside the heading.
 *
 * Props: title, values (label to text; an empty one reads "Not set"), onEdit.
 */
const DetailsSection = ({title, values, onEdit}) => (
  <Section
    title={title}
    gap="xs"
    action={
      <Button
        variant="link"
        icon="pencil-outline"
        label="Edit"
        aria-label={`Edit ${title.toLowerCase()}`}
        onPress={onEdit}
      />
    }>
    <Card contentStyle={styles.values}>
      {Object.entries(values).map(([label, text]) => (
        <Column key={label} style={styles.value}>
          <Text variant="meta">{label}</Text>
          {text ? (
            <Text variant="bodyMedium">{text}</Text>
          ) : (
            <Text color="textSecondary">Not set</Text>
          )}
        </Column>
      ))}
    </Card>
  </Section>
);

const styles = StyleSheet.create({
  values: {flexDirection: 'row', flexWrap: 'wrap'},
  // One column on a phone, two at the form width.
  value: {flexGrow: 1, flexShrink: 1, flexBasis: 240},
});

export default DetailsSection;
