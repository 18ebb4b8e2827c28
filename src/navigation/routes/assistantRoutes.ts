import { AssistantScreen } from '../../screens/AssistantScreen';
import type { RouteTable } from './routeTable';

export const assistantRoutes = { Assistant: () => AssistantScreen } satisfies RouteTable;
