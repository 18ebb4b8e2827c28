export { navigationRef } from './navigationRef';
export { RootNavigator } from './RootNavigator';
