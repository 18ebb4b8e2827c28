import { ClientDetailScreen } from '../../screens/ClientDetailScreen';
import { ClientFormScreen } from '../../screens/ClientFormScreen';
import { ClientsScreen } from '../../screens/ClientsScreen';
import { RecordImportScreen } from '../../screens/RecordImportScreen';
import { FieldFormScreen } from '../../screens/FieldFormScreen';
import { FindMatchesScreen } from '../../screens/FindMatchesScreen';
import { FollowUpFormScreen } from '../../screens/FollowUpFormScreen';
import { ProductDetailScreen } from '../../screens/ProductDetailScreen';
import { ProductFormScreen } from '../../screens/ProductFormScreen';
import { ProductsScreen } from '../../screens/ProductsScreen';
import { TemplatesScreen } from '../../screens/TemplatesScreen';
import type { RouteTable } from './routeTable';

export const clientRoutes = {
  ClientDetail: () => ClientDetailScreen,
  ClientForm: () => ClientFormScreen,
  Clients: () => ClientsScreen,
  CsvImport: () => RecordImportScreen,
  FieldForm: () => FieldFormScreen,
  FindMatches: () => FindMatchesScreen,
  FollowUpForm: () => FollowUpFormScreen,
  ProductDetail: () => ProductDetailScreen,
  ProductForm: () => ProductFormScreen,
  Products: () => ProductsScreen,
  Templates: () => TemplatesScreen,
} satisfies RouteTable;
