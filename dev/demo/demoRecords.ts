import type { FollowUp, PipelineStage } from '@cuemark/domain';
import type { DemoUserName } from './demoUsers';

export const DEMO_UNITS = [
  { key: 'sales', parent: null, name: 'Sales' },
  { key: 'riverside', parent: 'sales', name: 'Riverside' },
  { key: 'oldTown', parent: 'sales', name: 'Old Town' },
  { key: 'lettings', parent: null, name: 'Lettings' },
];

export const DEMO_STAGES = {
  enquiry: { id: 'lead', name: 'Enquiry', status: 'lead' },
  viewing: { id: 'active', name: 'Viewing', status: 'active' },
  offer: { id: 'offer', name: 'Offer made', status: 'active' },
  won: { id: 'won', name: 'Won', status: 'won' },
  lost: { id: 'lost', name: 'Lost', status: 'lost' },
} satisfies Record<string, PipelineStage>;

export interface DemoClient {
  name: string;
  owner: DemoUserName;
  stage: keyof typeof DEMO_STAGES;
  /** The stage that the client left this week. */
  previousStage?: keyof typeof DEMO_STAGES;
  /** Days from today to the expected or, once won or lost, the actual close. */
  closeDay?: number;
  closeReason?: string;
  needs: string;
  area: string;
  budget: [minimum: number, maximum: number];
  /** Days from today; negative is overdue. */
  nextFollowUpDay?: number;
  followUps: [ageDays: number, outcome: FollowUp['outcome'], summary: string][];
  isReleased?: boolean;
}

export const DEMO_CLIENTS: DemoClient[] = [
  {
    name: 'Maya Chen',
    owner: 'priya',
    stage: 'offer',
    previousStage: 'viewing',
    closeDay: 18,
    needs: 'Three bedrooms, garden, near a school',
    area: 'Riverside',
    budget: [300_000, 400_000],
    nextFollowUpDay: 0,
    followUps: [
      [9, 'replied', 'Moving before the next school year.'],
      [2, 'replied', 'Liked Mill Lane and asked for a second viewing.'],
    ],
  },
  {
    name: 'Daniel Brooks',
    owner: 'priya',
    stage: 'enquiry',
    needs: 'Apartment with a balcony and parking',
    area: 'Riverside',
    budget: [220_000, 280_000],
    nextFollowUpDay: -6,
    followUps: [[28, 'replied', 'Waiting for his mortgage offer.']],
  },
  {
    name: 'Sofia Álvarez',
    owner: 'priya',
    stage: 'won',
    previousStage: 'offer',
    closeDay: -4,
    closeReason: 'Best fit',
    needs: 'Quiet bungalow with a garden',
    area: 'Hillcrest',
    budget: [380_000, 450_000],
    followUps: [[4, 'replied', 'Contracts exchanged.']],
  },
  {
    name: 'George Whitfield',
    owner: 'tom',
    stage: 'viewing',
    closeDay: -5,
    needs: 'Period townhouse with a study',
    area: 'Old Town',
    budget: [500_000, 620_000],
    nextFollowUpDay: -3,
    followUps: [
      [24, 'no_reply', 'Left a voicemail.'],
      [18, 'no_reply', ''],
      [12, 'no_reply', 'Sent the Market Street brochure.'],
    ],
  },
  {
    name: 'Hana Sato',
    owner: 'tom',
    stage: 'enquiry',
    needs: 'Studio near the station',
    area: 'Old Town',
    budget: [140_000, 180_000],
    nextFollowUpDay: 4,
    followUps: [[3, 'replied', 'First-time buyer, free on Saturdays.']],
  },
  {
    name: 'Omar Haddad',
    owner: 'marcus',
    stage: 'viewing',
    previousStage: 'enquiry',
    closeDay: 45,
    needs: 'Apartment to let out, with parking',
    area: 'Riverside',
    budget: [200_000, 300_000],
    nextFollowUpDay: -1,
    followUps: [[8, 'replied', 'Asked for the expected rent.']],
  },
  {
    name: 'Ingrid Larsen',
    owner: 'amelia',
    stage: 'offer',
    closeDay: 10,
    needs: 'Bungalow with a garden and no stairs',
    area: 'Hillcrest',
    budget: [350_000, 440_000],
    nextFollowUpDay: 7,
    followUps: [[5, 'replied', 'Her own house is under offer.']],
  },
  {
    name: 'Peter Novak',
    owner: 'tom',
    stage: 'lost',
    previousStage: 'viewing',
    closeDay: -2,
    closeReason: 'Chose a competitor',
    needs: 'Loft with a roof terrace',
    area: 'Old Town',
    budget: [260_000, 310_000],
    followUps: [[2, 'replied', 'Bought through another agent.']],
  },
  {
    name: 'Lucas Moreau',
    owner: 'tom',
    stage: 'enquiry',
    needs: 'Family house with a garden',
    area: 'Riverside',
    budget: [320_000, 380_000],
    isReleased: true,
    followUps: [[33, 'replied', 'Will look again in the spring.']],
  },
  {
    name: 'Ruth Adeyemi',
    owner: 'priya',
    stage: 'enquiry',
    needs: 'Townhouse near the market',
    area: 'Old Town',
    budget: [480_000, 560_000],
    isReleased: true,
    followUps: [],
  },
];

export const DEMO_PROPERTIES = [
  {
    name: '12 Mill Lane',
    owner: 'priya',
    area: 'Riverside',
    price: '350000',
    attributes: { propertyType: 'House', bedrooms: '3' },
    description: 'Family house with three bedrooms and a sunny garden, five minutes from the school.',
  },
  {
    name: '4 Quay View',
    owner: 'marcus',
    area: 'Riverside',
    price: '265000',
    attributes: { propertyType: 'Apartment', bedrooms: '2' },
    description: 'Apartment with a balcony over the river and underground parking.',
  },
  {
    name: '27 Market Street',
    owner: 'tom',
    area: 'Old Town',
    price: '545000',
    attributes: { propertyType: 'Townhouse', bedrooms: '4' },
    description: 'Period townhouse with a study and a courtyard, beside the market.',
  },
  {
    name: '9 Station Yard',
    owner: 'tom',
    area: 'Old Town',
    price: '159000',
    attributes: { propertyType: 'Apartment', bedrooms: '1' },
    description: 'Renovated studio, two minutes from the station.',
  },
  {
    name: '3 Orchard Close',
    owner: 'amelia',
    area: 'Hillcrest',
    price: '415000',
    attributes: { propertyType: 'Bungalow', bedrooms: '2' },
    description: 'Quiet bungalow with a level garden and no stairs.',
  },
] as const;
