import type { FieldScope } from '@cuemark/domain';

const NOTES = 'notes, note, comments, comment, remarks';
const REFERENCE =
  'reference, sku, variant sku, mls, mls number, mls id, listing id, listing number, property id, product code, item code, item number, ref, ref no, reference number, property ref';

/**
 * Headings that select a field beside its label, by field key and best first. They cover the exports of Google
 * Contacts, Outlook, HubSpot, Salesforce, Pipedrive, Shopify and listing sites.
 */
export const HEADING_ALIASES: Record<FieldScope, Record<string, string>> = {
  client: {
    name: 'full name, client name, customer name, contact name, student name, lead name, display name, contact person, client, customer, student, buyer, applicant, person, contact',
    firstName: 'given name, forename, first',
    middleName: 'additional name',
    lastName: 'family name, surname, last',
    company:
      'company name, organisation, organization, organisation name, organization name, organization 1 name, account name, company account, associated company, employer, business',
    stageId: 'deal stage, pipeline stage, sales stage, opportunity stage',
    status: 'lifecycle stage, lead status, client status, stage, deal stage, deal status',
    dealValue: 'deal amount, opportunity amount, deal size, opportunity value, amount, value',
    expectedCloseDate: 'expected close date, close date, closing date, estimated close date',
    closedOn: 'closed date, date closed, deal closed on, won time, lost time',
    closeReason: 'close reason, lost reason, loss reason, closed lost reason, closed won reason, win reason',
    needs: 'requirements, looking for, wants, interests',
    preferredAreas:
      'preferred area, preferred location, preferred locations, areas, area, locations, location, neighbourhoods, neighborhoods',
    budget: 'price range, budget range',
    budgetMin: 'budget min, min budget, budget from, min price',
    budgetMax: 'budget max, max budget, budget to, max price',
    nextFollowUpAt: 'next follow up date, follow up date, follow up, next contact, next activity date',
    notes: `${NOTES}, description`,
    jobTitle: 'organization title, organization 1 title, position, role, title',
    leadSource: 'source, original source, original traffic source, source channel',
    minimumBedrooms: 'beds, min beds, min bedrooms',
    propertyTypes: 'property type',
    subjects: 'subject',
    guardian: 'parent, guardian, parent name',
    birthday: 'date of birth, birthdate, dob',
  },
  product: {
    name: 'title, product name, property name, item name, course name, listing title, product, property, listing, item, course, service, address',
    category: 'product type, type, product category, product family',
    area: 'neighbourhood, neighborhood, location, district, suburb, subdivision name, subdivision, city, town',
    price:
      'asking price, list price, listing price, unit price, variant price, regular price, sale price, rent, monthly rent, course fee, tuition',
    availability: 'status, listing status, standard status, mls status',
    description: 'body html, product description, public remarks, details, summary',
    notes: NOTES,
    reference: REFERENCE,
    sku: REFERENCE,
    address:
      'street address, full address, property address, unparsed address, address 1, address line 1, address 2, address line 2, unit number',
    propertyType: 'home type, property sub type',
    bedrooms: 'beds, bed, bedrooms total',
    bathrooms: 'baths, bath, bathrooms total, bathrooms total integer',
    floorArea: 'square feet, square footage, sq ft, sq m, m2, living area, size',
    features: 'amenities',
    brand: 'vendor, manufacturer',
    variants: 'option 1 value, option 2 value, option 3 value, variant, size, colour, color',
    stockCount: 'variant inventory qty, inventory quantity, stock, inventory, quantity, qty',
  },
};

const KIND =
  '(?:business|work|office|home|other|primary|secondary|alternate|alternative|alt|personal|direct|main|contact|parent|companymain|car)?';
const MOBILE = '(?:mobile|cell|whatsapp)';
const PHONE = '(?:phone|telephone|tel|landline)';
const SUFFIX = String.raw`(?:numbers?|no|address(?:es)?)?\d*(?:value|address)?`;

/** Headings that number or qualify a way of contact, as in `Phone 2 - Value`, without their punctuation. Best first. */
export const CONTACT_HEADING_PATTERNS = [
  ['phone', new RegExp(`^${KIND}${PHONE}?${MOBILE}${PHONE}?${SUFFIX}$`)],
  ['phone', new RegExp(`^(?:${KIND}${PHONE}s?${SUFFIX}${KIND}|contact(?:number|no))$`)],
  ['email', new RegExp(`^(?:${KIND}|additional)e?mails?${SUFFIX}${KIND}$`)],
] as const;
