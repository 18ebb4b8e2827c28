// Regular expression sources of the adjectives that state an opinion.

/** These also acknowledge what the other side said, so they need a subject. */
export const APPROVAL =
  '(?:lovely|great|perfect|amazing|fantastic|wonderful|nicer?|good|ideal|brilliant|excellent|incredible|awesome|decent|reasonable|helpful|handy|spot on)';
export const MERIT =
  '(?:beautiful|gorgeous|stunning|spacious|roomy|bright|airy|quiet|peaceful|co[sz]y|charming|immaculate|convenient|comfortable|comfy|impressive)';
export const PRAISE = `(?:${APPROVAL}|${MERIT})`;
export const FAULT =
  '(?:small(?:er)?|tiny|poky|dark|gloomy|dingy|noisy|cramped|dated|shabby|ugly|damp|mouldy|expensive|pricey|overpriced|steep|narrow|overlooked|awkward|clunky|confusing)';
/** These also describe people and events, so they need a noun as their subject. */
export const COMPLAINT =
  '(?:busy|loud|high|low|far|cold|tired|tight|slow|awful|terrible|horrible|ridiculous)';
