import PlanningScreen from './PlanningScreen';

export default [
  {
    name: 'Planning',
    path: 'planning',
    title: 'Planning',
    component: PlanningScreen,
    isTab: true,
  },
];
