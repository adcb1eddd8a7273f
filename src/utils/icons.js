export const LEVEL_ICONS = {
  institution: 'domain',
  location: 'office-building',
  department: 'door',
  home: 'home-outline',
};

export const QUALIFICATION_ICON = 'medical-bag';
