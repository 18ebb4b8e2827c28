import {
  type Client,
  getProductState,
  getMatchConflicts,
  MATCH_CRITERION_LABELS,
  type Product,
  PRODUCT_STATE_LABELS,
  TEMPLATES,
} from '@cuemark/domain';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Checkbox, PagedGroup, RecordPickerSheet, SettingsItem } from '../../components';
import { useMatches } from '../../hooks/useMatches';
import { formatProductFacts } from '../../products';
import { capitalize } from '../../utils/capitalize';
import type { Workspace } from '../../workspaces';

interface ProductChoicesProps {
  client: Client;
  workspace: Workspace;
  selectedProducts: readonly Product[];
  onToggle: (productId: string) => void;
}

/** The client's matches, and a search for any other product. */
export function ProductChoices({ client, workspace, selectedProducts, onToggle }: ProductChoicesProps) {
  const { productNoun, usesAreas } = TEMPLATES[workspace.templateId];
  // Without areas, few pairs reach the threshold of a match.
  const matches = useMatches(client, usesAreas ? 'matches' : 'find');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedIds = selectedProducts.map(({ id }) => id);

  function renderChoice(product: Product, conflictLabels: string[] = []) {
    const state = getProductState(client, product.id);
    const warning = conflictLabels.length > 0 && `Doesn't fit: ${conflictLabels.join(', ').toLowerCase()}`;
    return (
      <SettingsItem
        key={product.id}
        title={product.name}
        description={[state && PRODUCT_STATE_LABELS[state], formatProductFacts(product, workspace), warning]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => onToggle(product.id)}
        trailing={
          <Checkbox
            label={product.name}
            labelHidden
            checked={selectedIds.includes(product.id)}
            onChange={() => onToggle(product.id)}
          />
        }
      />
    );
  }

  return (
    <>
      <PagedGroup
        title={`${capitalize(productNoun.plural)} to include`}
        items={matches}
        renderItem={(match) =>
          renderChoice(
            match.product,
            getMatchConflicts(match).map((criterion) => MATCH_CRITERION_LABELS[criterion]),
          )
        }
      >
        {selectedProducts
          .filter(({ id }) => !matches.some(({ product }) => product.id === id))
          .map((product) => renderChoice(product))}
        <SettingsItem
          icon={Search}
          title={`Choose from all ${productNoun.plural}`}
          onPress={() => setIsSheetVisible(true)}
        />
      </PagedGroup>
      <RecordPickerSheet
        visible={isSheetVisible}
        scope="product"
        workspace={workspace}
        selectedIds={selectedIds}
        onPress={onToggle}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
