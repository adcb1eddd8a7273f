export const colors = {
  primary: '#10375C',
  primaryHighlight: '#2D4F70',
  primaryOutline: '#6F879D',
  accent: '#F2A154',
  accentText: '#B45309',
  accentTint: '#FFFAF3',
  textPrimary: '#10375C',
  textSecondary: '#55657B',
  textOnPrimary: '#FFFFFF',
  textOnPrimaryMuted: '#D5E0EC',
  danger: '#B91C1C',
  success: '#166534',
  background: '#F7F9FC',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F7',
  border: '#E2E8F0',
  inputBorder: '#8494A9',
  disabled: '#DDE3EB',
  backdrop: 'rgba(16, 55, 92, 0.5)',
  transparent: 'transparent',
};

/** Text, background and dot colours of pills, notices and calendar marks. */
export const tones = {
  warning: {text: '#92400E', background: '#FEF3C7', dot: '#D97706'},
  offer: {text: '#6B21A8', background: '#F3E8FF', dot: '#6B21A8'},
  info: {text: '#1E40AF', background: '#DBEAFE', dot: '#1E40AF'},
  success: {text: colors.success, background: '#DCFCE7', dot: colors.success},
  danger: {text: colors.danger, background: '#FEE2E2', dot: colors.danger},
  neutral: {text: '#475569', background: colors.surfaceMuted, dot: '#475569'},
  accent: {text: colors.primary, background: colors.accent, dot: colors.accent},
};

/** The key in `tones` for each status of a service, timesheet, invoice, account or unit. */
export const statusTones = {
  open: 'warning',
  pending: 'warning',
  submitted: 'warning',
  offered: 'offer',
  assigned: 'info',
  issued: 'info',
  completed: 'success',
  approved: 'success',
  paid: 'success',
  active: 'success',
  rejected: 'danger',
  overdue: 'danger',
  blocked: 'danger',
  cancelled: 'neutral',
  draft: 'neutral',
  archived: 'neutral',
  credited: 'neutral',
};

export const shadows = {
  card: '0 1px 3px rgba(16, 55, 92, 0.06)',
  overlay: '0 8px 24px rgba(16, 55, 92, 0.22)',
};
