import Pill from '~components/Common/Pill';
import Section from '~components/Common/Section';
import Tag from '~components/Common/Tag';
import PagedList from '~components/Layout/PagedList';
import TabScreen from '~components/Layout/TabScreen';
import ServiceCard from '~components/Service/ServiceCard';
import {useServices} from '~hooks/useServices';
import {formatRate} from '~utils/format';
import {QUALIFICATION_ICON} from '~utils/icons';

const renderService = service => (
  <ServiceCard
    service={service}
    pill={<Pill tone="accent" label={formatRate(service.rate)} />}
    tags={<Tag icon={QUALIFICATION_ICON} label={service.qualification} />}
  />
);

/** The services that a provider can claim. */
const OpenServicesScreen = () => (
  <TabScreen title="Open services">
    <PagedList
      query={useServices({status: 'open'})}
      header={<Section title="Open to claim" />}
      renderItem={renderService}
      wideColumnCount={2}
      empty={{
        icon: 'briefcase-search-outline',
        title: 'No open services',
        message: 'New services appear here as soon as they are requested.',
      }}
    />
  </TabScreen>
);

export default OpenServicesScreen;
