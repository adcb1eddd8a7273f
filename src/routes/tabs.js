import {SCREENS} from './screens';

/** `badge` names the count of useBadgeCounts that the tab shows. */
const TABS = {
  OpenServices: {
    icon: 'briefcase-search-outline',
    activeIcon: 'briefcase-search',
    badge: 'offerCount',
  },
  Schedule: {
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
    badge: 'missingHoursCount',
  },
  Requests: {icon: 'clipboard-text-outline', activeIcon: 'clipboard-text'},
  Planning: {
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
    badge: 'approvalCount',
  },
  Crm: {
    icon: 'account-group-outline',
    activeIcon: 'account-group',
    badge: 'pendingContactCount',
  },
  Invoices: {icon: 'file-document-outline', activeIcon: 'file-document'},
  Profile: {icon: 'account-outline', activeIcon: 'account'},
  Join: {icon: 'key-outline', activeIcon: 'key'},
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
