export { FollowUpFormScreen } from './FollowUpFormScreen';
