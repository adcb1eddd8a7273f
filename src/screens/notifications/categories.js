/** The notification categories. `description` is for providers, `requesterDescription` for the other roles, who get no category without one. */
export const CATEGORIES = {
  offers: {
    icon: 'email-outline',
    label: 'Offers',
    description: 'A service is offered to you',
  },
  urgentServices: {
    icon: 'clock-alert-outline',
    label: 'Urgent open services',
    description: 'An open service that you qualify for starts within 24 hours',
  },
  serviceChanges: {
    icon: 'calendar-sync-outline',
    label: 'Changes to my services',
    description: 'A service of yours is cancelled, restored or gets a location',
    requesterDescription: 'Someone is coming, has declined or has withdrawn',
  },
  hours: {
    icon: 'clock-check-outline',
    label: 'Hours',
    description: 'Your hours are approved or rejected',
    requesterDescription: 'Hours are waiting for your approval',
  },
  invoices: {
    icon: 'file-document-outline',
    label: 'Invoices',
    description: 'An invoice is issued in your name, or is held',
    requesterDescription: 'An invoice is issued, corrected or held',
  },
  accounts: {
    icon: 'account-check-outline',
    label: 'Accounts',
    description: 'Your account or qualifications change',
    requesterDescription: 'An account is registered, approved or blocked',
  },
};
