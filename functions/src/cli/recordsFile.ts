import {
  assistantScopeSchema,
  clientSchema,
  createClient,
  createClientFormSchema,
  createProduct,
  createProductFormSchema,
  currencySchema,
  getClientFormInput,
  getProductFormInput,
  LOCAL_OWNER_ID,
  productSchema,
  PROFILE_DEFAULTS,
  templateIdSchema,
} from '@cuemark/domain';
import { z } from 'zod';
import { transcriptFileSchema } from './transcriptFile';

/** A private workspace. A record's omitted fields are those of an empty form. */
export const recordsFileSchema = z
  .object({
    now: transcriptFileSchema.shape.recordedAt,
    timeZone: transcriptFileSchema.shape.timeZone,
    templateId: templateIdSchema.default(PROFILE_DEFAULTS.templateId),
    currency: currencySchema.default(PROFILE_DEFAULTS.currency),
    scope: assistantScopeSchema,
    clients: z.array(clientSchema.partial().required({ name: true })).default([]),
    products: z.array(productSchema.partial().required({ name: true })).default([]),
  })
  .transform(({ clients, products, ...settings }) => {
    const { templateId, currency, now } = settings;
    const workspace = { userId: LOCAL_OWNER_ID, orgId: null, templateId };
    const name = 'Unnamed';
    const clientValues = createClientFormSchema([], currency).parse({ ...getClientFormInput([]), name });
    const productValues = createProductFormSchema([], currency).parse({ ...getProductFormInput([]), name });
    return {
      ...settings,
      clients: clients.map((fields, index) => ({
        ...createClient(`client${index}`, workspace, clientValues, now),
        ...fields,
      })),
      products: products.map((fields, index) => ({
        ...createProduct(`product${index}`, workspace, productValues, now),
        ...fields,
      })),
    };
  });
