import { DevicesScreen } from '../../screens/DevicesScreen';
import { RecorderScreen } from '../../screens/RecorderScreen';
import type { RouteTable } from './routeTable';

export const captureRoutes = {
  Recorder: () => RecorderScreen,
  Devices: () => DevicesScreen,
} satisfies RouteTable;
