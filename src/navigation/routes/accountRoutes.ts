import { BusinessCardScreen } from '../../screens/BusinessCardScreen';
import { LegalScreen } from '../../screens/LegalScreen';
import { MeScreen } from '../../screens/MeScreen';
import { RecoveryScreen } from '../../screens/RecoveryScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { StorageScreen } from '../../screens/StorageScreen';
import { WelcomeScreen } from '../../screens/WelcomeScreen';
import type { RouteTable } from './routeTable';

export const accountRoutes = {
  Me: () => MeScreen,
  Welcome: () => WelcomeScreen,
  SignIn: () => SignInScreen,
  Storage: () => StorageScreen,
  Recovery: () => RecoveryScreen,
  BusinessCard: () => BusinessCardScreen,
  Legal: () => LegalScreen,
} satisfies RouteTable;
