import {useState} from 'react';
import Button from '~components/Common/Button';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import DateInput from '~components/Common/DateInput';
import Row from '~components/Common/Row';
import Sheet from '~components/Common/Sheet';
import Tag from '~components/Common/Tag';
import Text from '~components/Common/Text';
import PagedList from '~components/Layout/PagedList';
import DateTile from '~components/Service/DateTile';
import {useToday} from '~context/SessionContext';
import {describeService, formatUnitPath} from '~domain/labels';
import {formatTimeRange} from '~domain/time';
import {useOfferService, useServices} from '~hooks/useServices';
import {formatRate} from '~utils/format';
import {LEVEL_ICONS, QUALIFICATION_ICON} from '~utils/icons';
import {getContactName} from '../contactLabels';

/**
 * Lists the open services that a provider is qualified and free for, and offers one.
 *
 * Props: contact, onOffer, onClose.
 */
const OfferSheet = ({contact, onOffer, onClose}) => {
  const [from, setFrom] = useState(undefined);
  const query = useServices({
    availableForProviderId: contact.id,
    groupIdentical: true,
    from,
  });
  const today = useToday();
  const offer = useOfferService();
  const name = getContactName(contact);

  const offerService = ({id, version}) =>
    offer.submit(
      {id, version, providerId: contact.id},
      {
        successMessage: `The service is offered to ${name}.`,
        onSuccess: () => {
          onClose();
          onOffer();
        },
      },
    );

  const renderService = service => (
    <Card>
      <Row gap="md">
        <DateTile date={service.date} />
        <Column isFlexible>
          <Text variant="cardTitle">{formatTimeRange(service)}</Text>
          <Text variant="meta" numberOfLines={2}>
            {formatUnitPath(service)}
          </Text>
        </Column>
        <Button
          isCompact
          variant="secondary"
          label="Offer"
          aria-label={`Offer ${describeService(service)}`}
          requiresConnection
          isDisabled={offer.isPending}
          onPress={() => offerService(service)}
        />
      </Row>
      <Row isWrapping>
        <Tag icon={QUALIFICATION_ICON} label={service.qualification} />
        <Tag label={formatRate(service.rate)} />
        {service.locationId ? (
          <Tag icon={LEVEL_ICONS.institution} label={service.institutionName} />
        ) : null}
        {service.city ? (
          <Tag icon="map-marker-outline" label={service.city} />
        ) : null}
      </Row>
    </Card>
  );

  return (
    <Sheet
      title="Offer a service"
      onClose={onClose}
      isTall
      isScrollable={false}>
      <PagedList
        query={query}
        header={
          <>
            <Text color="textSecondary">
              {`Open services that ${name} is qualified and free for.`}
            </Text>
            <DateInput
              label="From date"
              placeholder="From today"
              value={from}
              minDate={today}
              onChange={date => setFrom(date || undefined)}
            />
          </>
        }
        renderItem={renderService}
        empty={{
          icon: 'briefcase-search-outline',
          title: 'Nothing to offer',
          message:
            'No open service fits their confirmed qualifications and their schedule.',
        }}
      />
    </Sheet>
  );
};

export default OfferSheet;
