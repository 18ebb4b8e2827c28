// Regular expression sources by folded option or field name. A custom option of the same name shares them.

/** Other names of an option. Like its own name, they need a wish or a question as evidence. */
export const SYNONYMS: Record<string, string> = {
  buy: 'buying|purchase',
  rent: 'renting|rental',
  sell: 'selling|(?:put )?(?:it|house|flat|place) on the market',
  house: 'semi|detached|cottage|single family',
  apartment: 'flats?|condos?|studio',
  referral: 'friend|colleague|word of mouth',
  website: 'googled?|online',
  'social media': 'instagram|facebook|linkedin|tiktok',
  advertising: 'ad|advert|flyer|leaflet|radio',
  maths: 'mathematics|algebra|calculus|geometry',
  languages: 'french|spanish|german|italian|mandarin',
  computing: 'coding|programming|computer science',
  music: 'piano|guitar|violin|singing',
  primary: 'primary school',
  secondary: '(?:secondary|high) school',
  'in person': 'face to face',
  online: '(?:over |on )?zoom|remote(?:ly)?',
  pickup: 'collect(?:ion)?|pick (?:it|them) up',
  delivery: 'deliver(?:ed)?|shipped|posted',
};

/** Phrases that state an option as a fact about the client. */
export const FACTS: Record<string, string> = {
  buy: '(?:am|are|as) (?:a )?(?:first time|cash) buyers?|(?:i am|we are) buying',
  sell: '(?:i am|we are) selling',
  cash: '(?:am|are|as) (?:a )?cash buyers?|(?:pay|paying|buy|buying|be),? (?:in |with |all )?cash',
  mortgage: '(?:getting|get|for|with|need) (?:an?|the) mortgage|(?:could|can) borrow',
  'mortgage approved': String.raw`pre ?approv\w+|(?:mortgage|agreement|approval|decision) in principle|(?:mortgage|loan)(?: \w+){0,3} (?:approved|agreed|sorted)|approved (?:the|our|my) (?:mortgage|loan)`,
  referral: String.raw`recommended your?|(?<!i |we )use[sd] you|referred (?:me|us|by)|gave \w+ your (?:name|number)`,
  website: String.raw`(?:saw|found|came across)\b[^,]{0,30} your (?:web)?site|found you (?:online|on google)`,
  'walk-in': '(?:was|were) (?:just )?(?:passing|walking past)|in your window',
  'social media': String.raw`(?:saw|found|came across|follow)\b[^,]{0,30} (?:${SYNONYMS['social media']})`,
  advertising: `(?:saw|seen|heard|got) (?:your|the) (?:advertisement|${SYNONYMS.advertising})`,
  'trade show': '(?:met|spoke|saw) .{0,30} (?:trade (?:show|fair)|expo|exhibition)|your (?:stand|booth)',
  primary: '(?:is|am) (?:in|at) (?:year [1-6]|primary|elementary)',
  secondary: '(?:is|am) (?:in|at) (?:year (?:[7-9]|1[0-3])|secondary|high school)|(?:his|her|my) gcses?',
  university: 'i am (?:(?:at|in) (?:university|uni|college)|an undergraduate)',
  individual: 'just for (?:me|myself)|personal use',
  business: 'for (?:the|my|our) (?:staff|team|employees|company|business)',
  pickup: String.raw`(?:i|we) (?:will|can)(?: \w+){0,3} (?:${SYNONYMS.pickup})`,
};

/** How people ask for a field, besides by its label. */
export const TOPICS: Record<string, string> = {
  'property types': '(?:kind|sort|type) of|looking for|you after',
  bedrooms:
    'how many (?:beds|rooms)|(?:how big|what size)(?: of)?(?: an?)? (?:place|house|home|flat|apartment|(?:are|do) you)',
  financing: 'funding|borrowing|mortgage or|cash or',
  'lead source': 'heard? (?:about|of) us|find us|come across us',
  level: '(?:what|which) (?:year|grade)',
  subjects: 'help with|study',
  fulfilment: 'deliver(?:y|ed)?|collect(?:ion)?',
};
