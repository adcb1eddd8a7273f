import ContactDetailScreen from './ContactDetailScreen';
import CrmScreen from './CrmScreen';
import EditContactScreen from './EditContactScreen';
import NewContactScreen from './NewContactScreen';

const roles = ['agency'];

export default [
  {name: 'Crm', path: 'crm', title: 'CRM', component: CrmScreen, isTab: true},
  {
    name: 'ContactDetail',
    path: 'contacts/:id',
    title: 'Contact',
    component: ContactDetailScreen,
    roles,
  },
  {
    name: 'NewContact',
    path: 'new-contact',
    title: 'New contact',
    component: NewContactScreen,
    roles,
  },
  {
    name: 'EditContact',
    path: 'contacts/:id/edit',
    title: 'Edit contact',
    component: EditContactScreen,
    roles,
  },
];
