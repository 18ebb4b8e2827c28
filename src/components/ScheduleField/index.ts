export { ScheduleField } from './ScheduleField';
