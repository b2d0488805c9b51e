/** What a column can be used for. `many` lets several columns share the role. */
export const ROLES = {
  date: { name: 'Date', about: 'The day of each row', many: false },
  score: { name: 'Score', about: 'Numbers or words, on any scale', many: false },
  note: { name: 'Note', about: 'Several columns are joined', many: true },
  tags: { name: 'Tags', about: 'A list of activities, or yes and no', many: true },
  products: { name: 'Products', about: 'The names of what you used', many: true },
  sleepHours: { name: 'Hours of sleep', about: 'Such as 7.5 or 7:30', many: false },
  sleepMinutes: { name: 'Minutes of sleep', about: 'Such as 450', many: false },
  humidity: { name: 'Humidity', about: 'From 0 to 100%', many: false },
  uv: { name: 'UV index', about: 'The day’s peak', many: false },
  time: { name: 'Time', about: 'Puts the rows of one day in order', many: false },
  year: { name: 'Year', about: 'For dates written without one', many: false },
};

export type Role = keyof typeof ROLES;

/** The role of each column by its place in the file. A column without one isn't imported. */
export type Roles = ReadonlyMap<number, Role>;

const slotOf = (role: Role) => (role === 'sleepMinutes' ? 'sleepHours' : role);

/** Gives a column its role, and takes it from another column where only one can have it. */
export function withRole(roles: Roles, index: number, role: Role | null): Roles {
  const others = [...roles].filter(
    ([other, held]) =>
      other !== index && (!role || ROLES[role].many || slotOf(held) !== slotOf(role)),
  );
  return new Map(role ? [...others, [index, role]] : others);
}

export const LIST_NAME = /\b(tags?|activit(y|ies)|triggers?|factors?|labels?)\b/;
export const NOTE_NAME =
  /\b(notes?|notas?|notiz(en)?|notities?|comments?|commentaires?|comentarios?|bemerkung(en)?|remarks?|description|details|memo)\b/;

/** Tried in this order, so that "sleep notes" is a note and "stress level" is no score. */
const NAMES: [RegExp, Role | null][] = [
  [NOTE_NAME, 'note'],
  [/\b(date|datum|fecha|timestamp)\b|^(day|data|when)$/, 'date'],
  [/^time( of day)?$/, 'time'],
  [/^year$/, 'year'],
  [/\b(stress(ed)?|(poor|bad) sleep|new product)\b/, 'tags'],
  [LIST_NAME, 'tags'],
  [/\b(products?|treatments?|medications?)\b/, 'products'],
  [/\bhumidity\b/, 'humidity'],
  [/^(peak |max )?uv([ -]?index)?( \(?(peak|max)\)?)?$/, 'uv'],
  [/\b(deep|light|rem|to) sleep\b|\bsleep (latency|onset|goal|debt)\b/, null],
  [/^(?=.*\b(sleep|slept)\b).*\b(hh?|hrs?|hours?)\b/, 'sleepHours'],
  [/^(?=.*\b(sleep|slept)\b).*\bmin/, 'sleepMinutes'],
  [/^sleep$|^(?=.*\b(sleep|slept)\b).*\bduration\b/, 'sleepHours'],
  [/\b(sleep|slept)\b/, null],
  [
    /\b(score|severity|rating|skin|itch\w*|acne|eczema|rosacea|redness|flare|mood|level|grade)\b|^(haut|peau|piel|pell?e|huid)\b/,
    'score',
  ],
];

/** The role that a column's name suggests. */
export function roleNamed(key: string): Role | null {
  return NAMES.find(([name]) => name.test(key.slice(0, 100)))?.[1] ?? null;
}
