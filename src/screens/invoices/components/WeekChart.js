import {StyleSheet, View} from 'react-native';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {getWeekNumber} from '~domain/dates';
import {formatMoney} from '~domain/money';
import {colors} from '~theme';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 2;
const SERIES = [
  {key: 'invoiced', label: 'Invoiced', backgroundColor: colors.primary},
  {key: 'unbilled', label: 'Draft', backgroundColor: colors.accent},
];

export const sumWeek = week => Number(week.invoiced) + Number(week.unbilled);

/** Returns "640", "1.3k", "24k" or "1.2M". */
function formatCompactAmount(amount) {
  if (amount < 999.5) {
    return String(Math.round(amount));
  }
  const [value, suffix] =
    amount < 999_500 ? [amount / 1e3, 'k'] : [amount / 1e6, 'M'];
  return Number(value.toFixed(value < 10 ? 1 : 0)) + suffix;
}

const Label = props => (
  <Text
    variant="tab"
    isCentered
    numberOfLines={1}
    adjustsFontSizeToFit
    {...props}
  />
);

const Bar = ({week, maxAmount}) => {
  const amount = sumWeek(week);
  const weekNumber = getWeekNumber(week.periodStart);
  const height = Math.max(
    MIN_BAR_HEIGHT,
    (MAX_BAR_HEIGHT * amount) / maxAmount,
  );
  return (
    <Column
      isFlexible
      gap="xs"
      accessible
      role="img"
      aria-label={`Week ${weekNumber}: ${formatMoney(week.invoiced)} invoiced, ${formatMoney(week.unbilled)} not yet invoiced`}>
      {amount > 0 && <Label>{formatCompactAmount(amount)}</Label>}
      <View style={[styles.bar, {height}]}>
        {SERIES.map(({key, backgroundColor}) => (
          <View
            key={key}
            style={{flexGrow: Number(week[key]), backgroundColor}}
          />
        ))}
      </View>
      <Label color="textSecondary">W{weekNumber}</Label>
    </Column>
  );
};

/**
 * Stacked bars of the amounts per week of work. At least one must be above zero.
 *
 * Props: weeks (`{periodStart, invoiced, unbilled}`).
 */
const WeekChart = ({weeks}) => {
  const maxAmount = Math.max(...weeks.map(sumWeek));
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong">Per week (€)</Text>
        <Row gap="md">
          {SERIES.map(({key, label, backgroundColor}) => (
            <Row key={key} gap="xs">
              <View style={[styles.swatch, {backgroundColor}]} />
              <Text variant="meta">{label}</Text>
            </Row>
          ))}
        </Row>
      </Row>
      <Row gap={null} align="flex-end">
        {weeks.map(week => (
          <Bar key={week.periodStart} week={week} maxAmount={maxAmount} />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'column-reverse',
    alignSelf: 'center',
    width: '64%',
    maxWidth: 56,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.border,
  },
  swatch: {width: 8, height: 8, borderRadius: 2},
});

export default WeekChart;
