export type SchedulesStackParamList = {
  Schedules: undefined;
};
