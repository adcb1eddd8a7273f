import {apiClient} from './client';

export const getPlanningCalendar = params =>
  apiClient.get('/planning/calendar', {params});

export const getPlanningSummary = params =>
  apiClient.get('/planning/summary', {params});

export const getPlanningGrid = params =>
  apiClient.get('/planning/grid', {params});

export const listPlanningServices = params =>
  apiClient.get('/planning/services', {params});
