export { TimestampChip } from './TimestampChip';
