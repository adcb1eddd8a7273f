/** The look of an invoice page. Lengths are in points. */
export const COLORS = {
  primary: '#10375C',
  accent: '#F2A154',
  secondary: '#55657B',
  tint: '#EEF2F7',
  border: '#D5DDE8',
  inverse: '#FFFFFF',
  qrCode: '#000000',
};

export const MARGINS = {top: 44, right: 48, bottom: 60, left: 48};
/** The width of A4 between MARGINS. */
export const CONTENT_WIDTH = 499;
export const CELL_PADDING = 10;
export const SECTION_GAP = 16;
export const CORNER_RADIUS = 5;

export const TEXT_STYLES = {
  title: {weight: 'semibold', size: 26, color: COLORS.primary},
  total: {weight: 'semibold', size: 13, color: COLORS.inverse},
  heading: {weight: 'semibold', size: 11.5, color: COLORS.primary},
  strong: {weight: 'semibold', size: 9, color: COLORS.primary},
  body: {weight: 'regular', size: 9, color: COLORS.primary},
  note: {weight: 'regular', size: 9, color: COLORS.secondary},
  label: {weight: 'regular', size: 8, color: COLORS.secondary},
};
