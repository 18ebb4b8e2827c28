import {
  AVAILABILITY_LABELS,
  createProductFormSchema,
  getProductFormInput,
  PRODUCT_FIELD_LABELS,
  type ProductFormValues,
  TEMPLATES,
} from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  DynamicFields,
  FormChipField,
  FormTextField,
  RecordFormScreen,
  SectionHeading,
  UnavailableScreen,
} from '../../components';
import { useFormSnapshot } from '../../hooks/useFormSnapshot';
import { useServices } from '../../hooks/useServices';
import { addProduct, updateProduct } from '../../products';
import type { ScreenProps } from '../../types';

export function ProductFormScreen({ route, navigation }: ScreenProps<'ProductForm'>) {
  const productId = route.params?.productId;
  const { database, dependencies } = useServices();
  const { record: product, workspace, fields } = useFormSnapshot('products', productId, 'product');
  const form = useForm({
    resolver: zodResolver(createProductFormSchema(fields, workspace.currency)),
    defaultValues: getProductFormInput(fields, product),
  });
  const { productNoun, usesAreas, categoryExample } = TEMPLATES[workspace.templateId];
  if (productId && !product) return <UnavailableScreen noun={productNoun.singular} />;

  const { control } = form;
  const bindField = (name: keyof typeof PRODUCT_FIELD_LABELS) => ({
    control,
    name,
    label: PRODUCT_FIELD_LABELS[name],
  });

  async function saveProduct(values: ProductFormValues) {
    if (!product) return addProduct(database, workspace, values, dependencies.clock.now());
    await updateProduct(database, product, values);
    return product.id;
  }

  return (
    <RecordFormScreen
      title={`${product ? 'Edit' : 'New'} ${productNoun.singular}`}
      caption={workspace.orgId ? workspace.name : undefined}
      form={form}
      onSave={saveProduct}
      onSaved={product ? undefined : (id) => navigation.replace('ProductDetail', { productId: id })}
    >
      <FormTextField {...bindField('name')} required autoFocus={!product} />
      <FormTextField {...bindField('category')} placeholder={categoryExample} />
      {usesAreas && <FormTextField {...bindField('area')} autoCapitalize="words" />}
      <FormTextField {...bindField('price')} keyboardType="decimal-pad" placeholder={workspace.currency} />
      <FormChipField {...bindField('availability')} optionLabels={AVAILABILITY_LABELS} />
      <FormTextField {...bindField('description')} multiline hint="Compared with your clients' needs." />

      <SectionHeading title="Details" />
      <DynamicFields
        control={control}
        fields={fields}
        getFieldName={(key) => `attributes.${key}` as const}
        storedValues={product?.attributes}
      />
      <FormTextField {...bindField('notes')} multiline />
    </RecordFormScreen>
  );
}
