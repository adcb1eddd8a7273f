export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24};
export const radii = {
  tag: 6,
  control: 10,
  card: 14,
  header: 18,
  sheet: 24,
  pill: 999,
};
export const contentWidths = {form: 640, list: 880, full: 1440};

export const TOUCH_TARGET = 44;
/** From this window width the tabs are a sidebar and sheets are dialogs. */
export const WIDE_BREAKPOINT = 900;
