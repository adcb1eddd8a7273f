import {useNavigation} from '@react-navigation/native';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Section from '~components/Common/Section';
import StatCards from '~components/Common/StatCards';
import Text from '~components/Common/Text';
import {formatMoney} from '~domain/money';
import {formatCount} from '~domain/text';

/**
 * What a run would issue, and what it would hold and why. Each cause opens where it is resolved.
 *
 * Props: preview (useRunPreview), holdAction (shown beside the causes).
 */
const RunPreview = ({preview, holdAction}) => {
  const navigation = useNavigation();
  const {readyCount, heldCount, holds, holdCount} = preview;
  const openParty = ({partyId, partyType}) =>
    partyType === 'agency'
      ? navigation.navigate('AgencySettings')
      : navigation.navigate('ContactDetail', {id: partyId});
  return (
    <>
      <StatCards
        stats={[
          {
            label: 'Ready to issue',
            icon: 'file-check-outline',
            value: formatCount(readyCount, 'invoice'),
            caption: `${formatMoney(preview.readyAmount)} excl. VAT`,
          },
          {
            label: 'On hold',
            icon: 'pause-circle-outline',
            tone: heldCount > 0 ? 'warning' : undefined,
            value: formatCount(heldCount, 'invoice'),
            caption: `${formatMoney(preview.heldAmount)} excl. VAT`,
          },
        ]}
      />
      {heldCount > 0 && (
        <Section title="Why on hold" gap="xs" action={holdAction}>
          <ListCard>
            {holds.map(hold => (
              <ListRow
                key={hold.partyId + hold.reason}
                icon="alert-outline"
                tone="warning"
                title={hold.reason}
                subtitle={`Holds ${formatCount(hold.draftCount, 'invoice')}`}
                onPress={() => openParty(hold)}
              />
            ))}
          </ListCard>
          {holdCount > holds.length && (
            <Text variant="meta">
              And {holdCount - holds.length} more, shown on the drafts below.
            </Text>
          )}
        </Section>
      )}
      <Section
        title="Drafts"
        description="All approved hours, including this week’s."
      />
    </>
  );
};

export default RunPreview;
