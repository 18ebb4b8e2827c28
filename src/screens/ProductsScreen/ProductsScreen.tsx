import { TEMPLATES } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { RecordListScreen, TEMPLATE_ICONS } from '../../components';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useProducts } from '../../hooks/useWorkspaceRecords';
import { ProductBrowser } from './ProductBrowser';

export function ProductsScreen() {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const products = useProducts(workspace.orgId);
  return (
    <RecordListScreen
      scope="product"
      noun={TEMPLATES[workspace.templateId].productNoun.singular}
      icon={TEMPLATE_ICONS[workspace.templateId]}
      recordCount={products.length}
      emptyMessage="Add what you offer, and see which of your clients it suits."
      onAdd={() => navigation.navigate('ProductForm')}
    >
      <ProductBrowser
        key={`${workspace.userId}/${workspace.orgId}`}
        products={products}
        workspace={workspace}
      />
    </RecordListScreen>
  );
}
