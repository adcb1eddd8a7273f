import {Fragment} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Column from '~components/Common/Column';
import Icon from '~components/Common/Icon';
import Logo from '~components/Common/Logo';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {colors, radii, spacing} from '~theme';
import {useIsWide} from '~utils/useIsWide';

const STEPS = [
  {
    icon: 'clipboard-text-outline',
    title: 'Request',
    description:
      'Institutions and home care clients ask for the care they need.',
  },
  {
    icon: 'calendar-check-outline',
    title: 'Claim',
    description: 'Qualified care providers pick the services that suit them.',
  },
  {
    icon: 'file-document-check-outline',
    title: 'Invoice',
    description: 'Approved hours become invoices, every week.',
  },
];
const STEP_ICON_SIZE = 44;
// In a shorter window the steps would push Register out of view.
const MIN_HEIGHT_FOR_STEPS = 740;

const StepIcon = ({icon}) => (
  <View style={styles.stepIcon}>
    <Icon name={icon} size={22} color="accent" />
  </View>
);

const StepRow = () => (
  <Row gap="xs" align="flex-start">
    {STEPS.map(({icon, title}, index) => (
      <Fragment key={title}>
        {index > 0 && <View style={styles.horizontalLine} />}
        <Column gap="xs" style={styles.step}>
          <StepIcon icon={icon} />
          <Text variant="control" color="textOnPrimaryMuted">
            {title}
          </Text>
        </Column>
      </Fragment>
    ))}
  </Row>
);

const StepList = () => (
  <Column gap="xs">
    {STEPS.map(({icon, title, description}, index) => (
      <Fragment key={title}>
        {index > 0 && <View style={styles.verticalLine} />}
        <Row gap="lg">
          <StepIcon icon={icon} />
          <Column isFlexible>
            <Text variant="cardTitle" color="textOnPrimary">
              {title}
            </Text>
            <Text color="textOnPrimaryMuted">{description}</Text>
          </Column>
        </Row>
      </Fragment>
    ))}
  </Column>
);

/** Says what Curashift is: beside the form on a wide screen, and above it on a phone. */
const BrandPanel = () => {
  const isWide = useIsWide();
  const hasStepRow = useWindowDimensions().height >= MIN_HEIGHT_FOR_STEPS;
  return (
    <View
      style={[styles.panel, isWide ? styles.widePanel : styles.narrowPanel]}>
      <View style={[styles.ring, isWide && styles.wideRing]} />
      <Logo size={isWide ? 40 : 34} />
      <View style={isWide ? styles.wideBody : styles.body}>
        <Text
          variant="title"
          color="textOnPrimary"
          style={isWide ? styles.wideHeadline : styles.headline}>
          {'The right carer\nfor every shift.'}
        </Text>
        {isWide ? <StepList /> : hasStepRow && <StepRow />}
      </View>
      {isWide && (
        <Text color="textOnPrimaryMuted">
          Free for care providers, institutions, clients and agencies.
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xxl,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  narrowPanel: {
    padding: spacing.xxl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  widePanel: {
    width: '48%',
    maxWidth: 720,
    justifyContent: 'space-between',
    padding: 2 * spacing.xxl,
  },
  ring: {
    position: 'absolute',
    top: -110,
    right: -110,
    width: 240,
    height: 240,
    borderWidth: 40,
    borderRadius: radii.pill,
    borderColor: colors.primaryHighlight,
    opacity: 0.45,
  },
  wideRing: {top: -200, right: -180, width: 480, height: 480, borderWidth: 80},
  body: {gap: spacing.xl},
  wideBody: {gap: 2 * spacing.xl},
  headline: {fontSize: 26, lineHeight: 34},
  wideHeadline: {fontSize: 40, lineHeight: 52},
  step: {flexShrink: 1, alignItems: 'center'},
  stepIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: STEP_ICON_SIZE,
    height: STEP_ICON_SIZE,
    borderRadius: radii.card,
    backgroundColor: colors.primaryHighlight,
  },
  horizontalLine: {
    flex: 1,
    height: 1,
    marginTop: STEP_ICON_SIZE / 2,
    backgroundColor: colors.primaryOutline,
  },
  verticalLine: {
    width: 1,
    height: spacing.xl,
    marginLeft: STEP_ICON_SIZE / 2,
    backgroundColor: colors.primaryOutline,
  },
});

export default BrandPanel;
