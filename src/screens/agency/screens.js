import AgencyDetailsScreen from './AgencyDetailsScreen';
import AgencyInvoicingScreen from './AgencyInvoicingScreen';
import AgencySettingsScreen from './AgencySettingsScreen';

export default [
  {
    name: 'AgencySettings',
    path: 'agency',
    title: 'Agency settings',
    component: AgencySettingsScreen,
  },
  {
    name: 'AgencyDetails',
    path: 'agency/details',
    title: 'Agency details',
    component: AgencyDetailsScreen,
  },
  {
    name: 'AgencyInvoicing',
    path: 'agency/invoicing',
    title: 'Invoicing',
    component: AgencyInvoicingScreen,
  },
].map(screen => ({...screen, roles: ['agency']}));
