import { AgendaScreen } from '../../screens/AgendaScreen';
import { ClientDetailScreen } from '../../screens/ClientDetailScreen';
import { ClientFormScreen } from '../../screens/ClientFormScreen';
import { ClientsScreen } from '../../screens/ClientsScreen';
import { RecordImportScreen } from '../../screens/RecordImportScreen';
import { FieldFormScreen } from '../../screens/FieldFormScreen';
import { FindMatchesScreen } from '../../screens/FindMatchesScreen';
import { FollowUpFormScreen } from '../../screens/FollowUpFormScreen';
import { PipelineScreen } from '../../screens/PipelineScreen';
import { PipelineStagesScreen } from '../../screens/PipelineStagesScreen';
import { ProductDetailScreen } from '../../screens/ProductDetailScreen';
import { ProductFormScreen } from '../../screens/ProductFormScreen';
import { ProductsScreen } from '../../screens/ProductsScreen';
import { SendFollowUpScreen } from '../../screens/SendFollowUpScreen';
import { TaskFormScreen } from '../../screens/TaskFormScreen';
import { TemplatesScreen } from '../../screens/TemplatesScreen';
import type { RouteTable } from './routeTable';

export const clientRoutes = {
  Agenda: () => AgendaScreen,
  ClientDetail: () => ClientDetailScreen,
  ClientForm: () => ClientFormScreen,
  Clients: () => ClientsScreen,
  CsvImport: () => RecordImportScreen,
  FieldForm: () => FieldFormScreen,
  FindMatches: () => FindMatchesScreen,
  FollowUpForm: () => FollowUpFormScreen,
  Pipeline: () => PipelineScreen,
  PipelineStages: () => PipelineStagesScreen,
  ProductDetail: () => ProductDetailScreen,
  ProductForm: () => ProductFormScreen,
  Products: () => ProductsScreen,
  SendFollowUp: () => SendFollowUpScreen,
  TaskForm: () => TaskFormScreen,
  Templates: () => TemplatesScreen,
} satisfies RouteTable;
