import ScheduleScreen from './ScheduleScreen';

export default [
  {
    name: 'Schedule',
    path: 'schedule',
    title: 'Schedule',
    component: ScheduleScreen,
    isTab: true,
  },
];
