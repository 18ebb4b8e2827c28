export { MemberWeekScreen } from './MemberWeekScreen';
