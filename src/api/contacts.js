import {apiClient} from './client';

const buildPath = (id, suffix = '') => `/crm/contacts/${id}${suffix}`;

export const listContacts = params => apiClient.get('/crm/contacts', {params});

export const countContacts = params =>
  apiClient.get('/crm/contact-counts', {params});

export const getContact = id => apiClient.get(buildPath(id));

export const createContact = (contact, config) =>
  apiClient.post('/crm/contacts', contact, config);

export const updateContact = ({id, ...changes}) =>
  apiClient.patch(buildPath(id), changes);

export const approveContact = ({id, ...body}) =>
  apiClient.post(buildPath(id, '/approve'), body);

export const blockContact = ({id}) => apiClient.post(buildPath(id, '/block'));

export const unblockContact = ({id}) =>
  apiClient.post(buildPath(id, '/unblock'));

export const confirmQualification = ({id, qualification}) =>
  apiClient.post(buildPath(id, '/qualifications'), {qualification});

export const removeQualification = ({id, qualification}) =>
  apiClient.delete(buildPath(id, '/qualifications'), {params: {qualification}});

export const listNotes = ({id, ...params}) =>
  apiClient.get(buildPath(id, '/notes'), {params});

export const createNote = ({id, text}, config) =>
  apiClient.post(buildPath(id, '/notes'), {text}, config);

export const deleteNote = ({id, contactId}) =>
  apiClient.delete(buildPath(contactId, `/notes/${id}`));

export const listContactHistory = ({id, ...params}) =>
  apiClient.get(buildPath(id, '/history'), {params});
