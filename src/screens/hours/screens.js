import HoursScreen from './HoursScreen';

export default [
  {
    name: 'Hours',
    path: 'services/:serviceId/hours',
    title: 'Hours',
    component: HoursScreen,
    roles: ['provider', 'agency'],
  },
];
