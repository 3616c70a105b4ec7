export type SchedulesStackParamList = {
  Schedules: undefined;
  /** Without params, the editor creates a schedule. */
  ScheduleEditor: { scheduleId: string } | undefined;
};
