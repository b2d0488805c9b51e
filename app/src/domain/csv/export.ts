import Papa from 'papaparse';
import type { SkinEntry } from '../entry';
import type { Product } from '../routine/product';
import { withLineFeeds } from './cells';

export const EXPORT_COLUMNS = [
  'date',
  'score',
  'tags',
  'products',
  'note',
  'humidity_pct',
  'uv_index',
  'sleep_minutes',
];

const LIST_SEPARATOR = ' | ';

// A spreadsheet that expects another separator starts a cell at each of these stretches.
const STRETCH = /[^;\t\r\n]+/g;
// Text that already starts with apostrophes gets one more, so that reading can always take one off.
const FORMULA = /^'*[\s"]*[=+\-@＝＋－＠]/;

function asText(text: string): string {
  return withLineFeeds(text)
    .replace(STRETCH, (part) => (FORMULA.test(part) ? `'${part}` : part))
    .replace(/^(?='*[\t\r\n])/, "'");
}

export function withoutFormulaGuard(cell: string): string {
  return cell
    .replace(/^'(?='*[\t\r\n])/, '')
    .replace(STRETCH, (part) => (FORMULA.test(part) ? part.replace(/^'/, '') : part));
}

/** "Name [Brand]". */
export function productLabel({ name, brand }: Pick<Product, 'name' | 'brand'>): string {
  return brand ? `${name} [${brand}]` : name;
}

export function exportedProductsIn(cell: string): string[] {
  return cell.split(LIST_SEPARATOR).flatMap((label) => label.replaceAll('||', '|').trim() || []);
}

export function writeCsv(entries: readonly SkinEntry[], products: readonly Product[]): string {
  const labels = new Map(products.map((one) => [one.id, productLabel(one).replaceAll('|', '||')]));
  const data = entries.map((entry) => [
    entry.date,
    entry.score,
    entry.tags.join(LIST_SEPARATOR),
    asText(entry.productIds.flatMap((id) => labels.get(id) ?? []).join(LIST_SEPARATOR)),
    asText(entry.note),
    entry.humidityPct,
    entry.uvIndex,
    entry.sleepMinutes,
  ]);
  // Without the byte-order mark, Excel doesn't read the file as UTF-8.
  return `\ufeff${Papa.unparse({ fields: EXPORT_COLUMNS, data })}\r\n`;
}
