import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '~theme';
import Card from './Card';
import Divider from './Divider';

/** A card that draws a rule between its children, which are usually ListRows. */
const ListCard = ({children, ...props}) => (
  <Card contentStyle={styles.content} {...props}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  content: {gap: 0, paddingVertical: spacing.xs},
});

export default ListCard;
