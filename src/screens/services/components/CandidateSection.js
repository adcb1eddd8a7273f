import {useState} from 'react';
import CandidateRow from '~components/Candidate/CandidateRow';
import {formatCandidateName} from '~components/Candidate/describeCandidate';
import Button from '~components/Common/Button';
import ListCard from '~components/Common/ListCard';
import Notice from '~components/Common/Notice';
import OfflineHint from '~components/Common/OfflineHint';
import SearchInput from '~components/Common/SearchInput';
import Section from '~components/Common/Section';
import Sheet from '~components/Common/Sheet';
import PagedList from '~components/Layout/PagedList';
import QueryView from '~components/Layout/QueryView';
import {useIsOnline} from '~context/ConnectionContext';
import {useNow, useUser} from '~context/SessionContext';
import {useServiceCandidates} from '~hooks/useCandidates';
import {useDebouncedValue} from '~hooks/useDebouncedValue';
import {useOfferService} from '~hooks/useServices';

const PREVIEW_COUNT = 3;
const NO_CANDIDATES_MESSAGE =
  'Nobody with this qualification is free at this time.';

const CandidateSheet = ({service, renderCandidate, onClose}) => {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  return (
    <Sheet
      title="Available providers"
      isTall
      isScrollable={false}
      header={
        <SearchInput
          label="Search by name"
          value={text}
          onChangeText={setText}
        />
      }
      onClose={onClose}>
      <PagedList
        query={useServiceCandidates(service.id, {search})}
        renderItem={renderCandidate}
        empty={{
          icon: 'account-search-outline',
          title: 'Nobody found',
          message:
            'Only qualified providers who are free at this time are listed.',
        }}
      />
    </Sheet>
  );
};

const CandidateList = ({service}) => {
  const {id, version} = service;
  const offer = useOfferService();
  const query = useServiceCandidates(id, {limit: PREVIEW_COUNT});
  const isClient = useUser().role === 'client';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const renderCandidate = candidate => {
    const name = formatCandidateName(candidate);
    const isSubmitted = offer.variables?.providerId === candidate.id;
    const sendOffer = () =>
      offer.submit(
        {id, version, providerId: candidate.id},
        {
          successMessage: isClient
            ? `We have asked ${name}.`
            : `Offer sent to ${name}.`,
          onSuccess: closeSheet,
        },
      );
    const button = (
      <Button
        variant="secondary"
        isCompact
        label={isClient ? 'Ask' : 'Offer'}
        aria-label={`${isClient ? 'Ask' : 'Offer to'} ${name}`}
        requiresConnection
        isLoading={offer.isPending && isSubmitted}
        isDisabled={offer.isPending && !isSubmitted}
        onPress={sendOffer}
      />
    );
    return (
      <CandidateRow key={candidate.id} candidate={candidate} action={button} />
    );
  };

  return (
    <>
      <QueryView query={query} hasNotice={false}>
        {({items}) =>
          items.length === 0 ? (
            <Notice tone="warning" message={NO_CANDIDATES_MESSAGE} />
          ) : (
            <ListCard>
              {items.map(renderCandidate)}
              {query.hasNextPage && (
                <Button
                  variant="link"
                  label="Show everyone available"
                  onPress={() => setIsSheetOpen(true)}
                />
              )}
            </ListCard>
          )
        }
      </QueryView>
      {isSheetOpen && (
        <CandidateSheet
          service={service}
          renderCandidate={renderCandidate}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

/**
 * The providers that an open service can be offered to, best first.
 *
 * Props: service.
 */
const CandidateSection = ({service}) => {
  const isOnline = useIsOnline();
  const {institutionStatus} = useUser();
  const hasEnded = Date.parse(service.endsAt) <= useNow();
  return (
    <Section
      title={hasEnded ? 'Nobody was assigned' : 'Nobody is coming yet'}
      description={
        hasEnded
          ? 'If someone did work it, ask them to confirm, so that they can submit hours.'
          : 'Every qualified provider can take it. You can also ask one person first.'
      }>
      {institutionStatus === 'pending' ? (
        <Notice message="You can offer services to a provider once the agency has verified your institution." />
      ) : (
        isOnline && <CandidateList service={service} />
      )}
      <OfflineHint />
    </Section>
  );
};

export default CandidateSection;
