import Column from '~components/Common/Column';
import Text from '~components/Common/Text';
import {useIsWide} from '~utils/useIsWide';

/**
 * The heading of a screen: white on the phone's navy header, navy on a wide screen.
 *
 * Props: title, subtitle, and those of Column.
 */
const ScreenTitle = ({title, subtitle, ...props}) => {
  const isWide = useIsWide();
  return (
    <Column {...props}>
      <Text
        variant="title"
        role="heading"
        aria-level={1}
        numberOfLines={2}
        color={isWide ? 'textPrimary' : 'textOnPrimary'}>
        {title}
      </Text>
      {subtitle ? (
        <Text
          variant="meta"
          numberOfLines={1}
          color={isWide ? 'textSecondary' : 'textOnPrimaryMuted'}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
};

export default ScreenTitle;
