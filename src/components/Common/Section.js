import Column from './Column';
import Row from './Row';
import Text from './Text';

/**
 * A heading above optional content.
 *
 * Props: title, description, action (shown beside the title).
 */
const Section = ({title, description, action, children, ...props}) => (
  <Column gap="md" {...props}>
    <Row>
      <Column isFlexible>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {description ? <Text variant="meta">{description}</Text> : null}
      </Column>
      {action}
    </Row>
    {children}
  </Column>
);

export default Section;
