import { BusinessCardScreen } from '../../screens/BusinessCardScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { StorageScreen } from '../../screens/StorageScreen';
import { WelcomeScreen } from '../../screens/WelcomeScreen';
import type { RouteTable } from './routeTable';

export const accountRoutes = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Storage: StorageScreen,
  BusinessCard: BusinessCardScreen,
} satisfies RouteTable;
