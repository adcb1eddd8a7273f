import agencyScreens from '~screens/agency/screens';
import authScreens from '~screens/auth/screens';
import crmScreens from '~screens/crm/screens';
import hoursScreens from '~screens/hours/screens';
import invoiceScreens from '~screens/invoices/screens';
import notificationScreens from '~screens/notifications/screens';
import organisationScreens from '~screens/organisation/screens';
import planningScreens from '~screens/planning/screens';
import profileScreens from '~screens/profile/screens';
import requestScreens from '~screens/requests/screens';
import scheduleScreens from '~screens/schedule/screens';
import serviceScreens from '~screens/services/screens';

/**
 * Every screen, as `{name, path, title, component}` and:
 * - isTab: listed in tabs.js
 * - isPublic: available only while signed out
 * - roles: the roles that can open it; all by default
 * - isMembershipOptional: also available before joining an agency or institution
 */
export const SCREENS = [
  ...authScreens,
  ...agencyScreens,
  ...crmScreens,
  ...hoursScreens,
  ...invoiceScreens,
  ...notificationScreens,
  ...organisationScreens,
  ...planningScreens,
  ...profileScreens,
  ...requestScreens,
  ...scheduleScreens,
  ...serviceScreens,
];

/** Lists the screens, other than tabs, that `user` can open; `user` is null when signed out. */
export function listStackScreens(user) {
  return SCREENS.filter(({isTab, isPublic, roles, isMembershipOptional}) =>
    user
      ? !isTab &&
        !isPublic &&
        (!roles || roles.includes(user.role)) &&
        (user.hasMembership || isMembershipOptional)
      : isPublic,
  );
}
