import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '~components/Common/Button';
import Section from '~components/Common/Section';
import {spacing} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import OpenServiceCard from './OpenServiceCard';

// A repeating request can offer hundreds of services, which would push the open ones out of reach.
const INITIAL_COUNT = 4;
const COUNT_INCREMENT = 20;

/**
 * The provider's offers. It renders nothing without any.
 *
 * Props: query (useServices).
 */
const OfferSection = ({query}) => {
  const isWide = useIsWide();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const offers = query.data?.items ?? [];
  if (offers.length === 0) {
    return null;
  }

  const showMoreOffers = () => {
    const nextCount = visibleCount + COUNT_INCREMENT;
    setVisibleCount(nextCount);
    if (nextCount > offers.length && query.hasNextPage) {
      query.fetchNextPage();
    }
  };

  return (
    <Section title="Offered to you">
      <View style={styles.grid}>
        {offers.slice(0, visibleCount).map(offer => (
          <View key={offer.id} style={[styles.cell, isWide && styles.wideCell]}>
            <OpenServiceCard service={offer} />
          </View>
        ))}
      </View>
      {(offers.length > visibleCount || query.hasNextPage) && (
        <Button
          variant="secondary"
          isCompact
          label="Show more offers"
          isLoading={query.isFetchingNextPage}
          onPress={showMoreOffers}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2},
  cell: {width: '100%', padding: spacing.md / 2},
  wideCell: {width: '50%'},
});

export default OfferSection;
