/** Alternatives for a pattern, written with a comma and a space, or a line break, between them. */
export function anyOf(strings: TemplateStringsArray, ...parts: string[]): string {
  const list = String.raw(strings, ...parts).trim();
  return `(?:${list.split(/,?\n\s*|, /).join('|')})`;
}

/** Matches any of the alternatives as whole words. It is global, so use `match` or `search`. */
export function phrases(strings: TemplateStringsArray, ...parts: string[]): RegExp {
  return new RegExp(String.raw`\b${anyOf(strings, ...parts)}\b`, 'g');
}

export const has = (text: string, pattern: RegExp) => text.search(pattern) >= 0;

export const SKIN = anyOf`
  skin, complexion, face, cheeks?, chin, forehead, neck, hands, scores?, numbers, average, symptoms?
  redness, itch\w*, dryness, spots?, bumps, patch\w*, flak\w+, peeling, stinging, irritation
  flar\w+, breakouts?, rash, flush\w*, things, acne, eczema, rosacea
`;

export const CLINICIAN = anyOf`
  doctors?, gp, derm, dermatologists?, pharmacists?, nurse, clinicians?, specialists?, physician
  consultant, professional, provider
`;
