export { SendFollowUpScreen } from './SendFollowUpScreen';
