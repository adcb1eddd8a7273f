import Button from '~components/Common/Button';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import Section from '~components/Common/Section';
import Text from '~components/Common/Text';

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
    <Card>
      {Object.entries(values).map(([label, text]) => (
        <Column key={label}>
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

export default DetailsSection;
