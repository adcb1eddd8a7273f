import {StyleSheet, Text} from 'react-native';
import Touchable from '~components/Common/Touchable';
import {SERVICE_STATUSES} from '~domain/constants';
import {formatTimeRange} from '~domain/time';
import {
  colors,
  radii,
  spacing,
  statusTones,
  tones,
  TOUCH_TARGET,
  typography,
} from '~theme';
import {capitalizeText, joinParts} from '~utils/format';
import {formatFill} from '../planningRows';

/** Returns the two lines of a block. A block without times holds an institution's whole day. */
function describeBlock(block) {
  const {start, status, statusCount, requestedCount} = block;
  const statusLabel = capitalizeText(status);
  const statusText = `${statusCount} ${statusLabel}`;
  if (!start) {
    return [
      formatFill(block),
      status === 'assigned' ? statusLabel : statusText,
    ];
  }
  return [
    formatTimeRange(block),
    statusCount < requestedCount
      ? joinParts(formatFill(block), statusLabel)
      : statusText,
  ];
}

/**
 * The services of one grid cell that share their times, coloured by the status that needs the most attention.
 *
 * Props: block, cellName (for screen readers), onPress.
 */
const GridBlock = ({block, cellName, onPress}) => {
  const statusStyles = STYLES_BY_STATUS[block.status];
  const [title, caption] = describeBlock(block);
  const warning = block.needsLocation && 'Needs location';
  return (
    <Touchable
      aria-label={joinParts(cellName, title, caption, warning)}
      style={statusStyles.block}
      onPress={onPress}>
      <Text style={statusStyles.title}>{title}</Text>
      <Text style={statusStyles.caption}>{caption}</Text>
      {warning && <Text style={statusStyles.warning}>{warning}</Text>}
    </Touchable>
  );
};

// A grid has hundreds of blocks, so they use native Text and no inline styles.
function createStatusStyles({text, background}) {
  const statusStyles = StyleSheet.create({
    block: {
      justifyContent: 'center',
      minHeight: TOUCH_TARGET,
      paddingLeft: 6,
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
      backgroundColor: background,
    },
    title: {...typography.label, color: text},
    caption: {...typography.tab, color: text},
    warning: {...typography.pill, color: colors.danger},
  });
  return statusStyles;
}

const STYLES_BY_STATUS = Object.fromEntries(
  SERVICE_STATUSES.map(status => [
    status,
    createStatusStyles(tones[statusTones[status]]),
  ]),
);

export default GridBlock;
