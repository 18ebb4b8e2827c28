import { formatMoney, getPropertyFacts, type Product, type TemplateId, TEMPLATES } from '@cuemark/domain';
import type { Workspace } from '../workspaces';

const KEY_ATTRIBUTES: Record<TemplateId, string[]> = {
  general: ['billingPeriod'],
  real_estate: [],
  education: ['subject', 'level', 'lessonFormat'],
  retail: ['brand', 'variants'],
};

/** `$350,000 · 3 bed · House · Riverside · For sale`. */
export function formatProductFacts(product: Product, { templateId, currency }: Workspace): string {
  const { bedroomCount, propertyType } = templateId === 'real_estate' ? getPropertyFacts(product) : {};
  const facts = [
    product.price && formatMoney(product.price, currency),
    bedroomCount === 0 ? 'Studio' : bedroomCount && `${bedroomCount} bed`,
    propertyType,
    ...KEY_ATTRIBUTES[templateId].map((key) => product.attributes[key]),
    TEMPLATES[templateId].usesAreas && product.area,
    product.category,
  ];
  return [...new Set(facts)].filter(Boolean).join(' · ');
}
