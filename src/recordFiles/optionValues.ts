import { foldText } from '@cuemark/domain';
import type { RecordField } from './recordFields';

/** Bounds the list that the user is offered. Further values are still resolved. */
const MAX_LISTED_VALUE_COUNT = 200;

const PROPERTY_TYPE_SYNONYMS = {
  Townhouse: /town ?(?:house|home)|terrace|row house/,
  Apartment: /\b(?:flat|apt|condo\w*|co-?op|studio|penthouse|maisonette|apartments?)\b/,
  Bungalow: /bungalow/,
  House: /single.family|detached|\b(?:semi|villa|cottage|houses?)\b/,
  Land: /\b(?:land|lot|plot)\b/,
  Commercial: /office|retail|industrial|commercial/,
};

/** What other products and people call an option, by field key and option value. The first match counts. */
const SYNONYMS: Record<string, Record<string, RegExp>> = {
  status: {
    lost: /\b(?:lost|not (?:converted|interested|qualified)|(?:un|dis)qualified|dead|churned|inactive|junk|cancell?ed)\b/,
    lead: /\b(?:lead|new|open|not contacted|prospect|cold|subscriber|[ei]nquiry|nurturing|attempted)\b|qualifiedlead$/,
    won: /^(?:closed\W*)?(?:won|converted)$|^(?:customer|evangelist|bought|purchased|signed|enrolled)$/,
    active:
      /^(?:hot|warm|working|contacted|connected|qualified|opportunity|in progress|negotiat\w+|proposal|viewing|offer|under offer)\b/,
  },
  availability: {
    sold: /^(?:sold|sstc|closed|let|rented|leased|out of stock)\b/,
    withdrawn:
      /\b(?:under (?:offer|contract)|pending|contingent|reserved|off.market|expired|cancell?ed|archived|draft|inactive|discontinued|unavailable|not (?:available|for sale)|hold)\b/,
    available:
      /^(?:active|for (?:sale|rent)|to (?:let|rent)|in stock|new|on (?:the )?market|published|available|reduced|yes|true)\b/,
  },
  leadSource: {
    Referral: /referr|word of mouth/,
    Advertising: /\b(?:ads?|advert\w*|paid)\b/,
    'Social media': /social|facebook|instagram|linkedin|tiktok/,
    Website: /^web(?:site)?\b|organic search|direct traffic/,
    'Trade show': /trade ?(?:show|fair)|conference|expo\b/,
    'Walk-in': /walk.?in/,
  },
  propertyType: PROPERTY_TYPE_SYNONYMS,
  propertyTypes: PROPERTY_TYPE_SYNONYMS,
  intent: { Buy: /^(?:buy|purchas)/, Rent: /^(?:rent|tenant)/, Sell: /^(?:sell|vendor)/ },
  features: { Lift: /^elevator$/, Parking: /^(?:garage|driveway)$/, Garden: /^(?:back ?)?yard$/ },
};

/** The user's option for each `OptionValue.id`. Null keeps the text in the notes only. */
export type OptionChoices = Record<string, string | null>;

/** A text in the file that is not one of its field's options. */
export interface OptionValue {
  id: string;
  field: RecordField;
  text: string;
  /** The option that it becomes. */
  value: string | null;
  hasSynonym: boolean;
  rowCount: number;
}

/** Resolves each distinct text once, and lists those that are not an option's own label. */
export class OptionResolver {
  readonly valuesById = new Map<string, OptionValue>();

  constructor(private readonly choices: OptionChoices) {}

  resolveOption(text: string, field: RecordField): { value: string | null; isExact: boolean } {
    const foldedText = foldText(text);
    const option =
      field.options.find(({ label }) => label === text) ??
      field.options.find(({ label }) => foldText(label) === foldedText);
    if (option) return { value: option.value, isExact: true };

    const id = `${field.key}:${foldedText}`;
    let entry = this.valuesById.get(id);
    if (!entry) {
      const words = foldedText.replace(/_/g, ' ');
      const synonym = Object.entries(SYNONYMS[field.key === 'stageId' ? 'status' : field.key] ?? {}).find(
        ([, pattern]) => pattern.test(words),
      )?.[0];
      const stage = synonym && field.options.find(({ status }) => status === synonym);
      const { [id]: value = stage ? stage.value : (synonym ?? null) } = this.choices;
      entry = { id, field, text, value, hasSynonym: synonym !== undefined, rowCount: 0 };
      if (this.valuesById.size < MAX_LISTED_VALUE_COUNT) this.valuesById.set(id, entry);
    }
    entry.rowCount += 1;
    return { value: entry.value, isExact: false };
  }
}
