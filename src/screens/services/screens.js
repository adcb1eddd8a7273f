import OpenServicesScreen from './OpenServicesScreen';
import ServiceDetailScreen from './ServiceDetailScreen';

export default [
  {
    name: 'OpenServices',
    path: 'open-services',
    title: 'Open services',
    component: OpenServicesScreen,
    isTab: true,
  },
  {
    name: 'ServiceDetail',
    path: 'services/:id',
    title: 'Service',
    component: ServiceDetailScreen,
  },
];
