import {SCREENS} from './screens';

/** `badge` names the count of useBadgeCounts that the tab shows. */
const TABS = {
  OpenServices: {icon: 'briefcase-search', badge: 'offerCount'},
  Schedule: {icon: 'calendar-month', badge: 'missingHoursCount'},
  Requests: {icon: 'clipboard-text'},
  Planning: {icon: 'calendar-month', badge: 'approvalCount'},
  Crm: {icon: 'account-group', badge: 'pendingContactCount'},
  Invoices: {icon: 'file-document'},
  Profile: {icon: 'account'},
  Join: {icon: 'key'},
};

const REQUESTER_TABS = ['Requests', 'Planning', 'Invoices', 'Profile'];
const TABS_BY_ROLE = {
  provider: ['OpenServices', 'Schedule', 'Invoices', 'Profile'],
  institution_admin: REQUESTER_TABS,
  planner: REQUESTER_TABS,
  client: REQUESTER_TABS,
  agency: ['Crm', 'Planning', 'Invoices', 'Profile'],
};

export function listTabs(user) {
  const names = user.hasMembership
    ? TABS_BY_ROLE[user.role]
    : ['Join', 'Profile'];
  return names.flatMap(name =>
    SCREENS.filter(screen => screen.name === name).map(screen => ({
      ...screen,
      ...TABS[name],
    })),
  );
}
