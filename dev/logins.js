export const TIME_ZONE = 'Europe/Amsterdam';
export const PASSWORD = 'curashift-dev';

/** The sample accounts that the dev toolbar offers. All have PASSWORD. */
export const LOGINS = {
  provider: {
    role: 'provider',
    name: 'Noor Visser',
    email: 'provider@example.org',
  },
  admin: {
    role: 'institution_admin',
    name: 'Hanna de Boer',
    email: 'admin@example.org',
  },
  planner: {role: 'planner', name: 'Eva Mulder', email: 'planner@example.org'},
  client: {role: 'client', name: 'Willem Bakker', email: 'client@example.org'},
  coordinator: {
    role: 'agency',
    name: 'Sanne Jansen',
    email: 'coordinator@example.org',
  },
};
