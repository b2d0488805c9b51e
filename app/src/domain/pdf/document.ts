import { DISCLAIMER } from '../disclaimer';
import type { Format } from '../format';
import { heightOf, type Block } from './blocks';
import type { PdfContents } from './contents';
import { firstPage } from './first-page';
import { markup } from './markup';
import { paginate, unbroken } from './pages';
import { roomOn, type Paper } from './paper';
import { findingSection, narrativeSection, noteSection, observationSection } from './prose';
import { styles } from './styles';
import { conditionSection, cycleSection, productSection, scoreSection } from './tables';

export function pagesOf(contents: PdfContents, paper: Paper, format: Format): Block[][] {
  const { report, narrative } = contents;
  const room = roomOn(paper);
  const [first = [], overflow] = firstPage(contents, room, format);
  const inShort = observationSection(report, format);
  const details = [
    findingSection(report),
    scoreSection(report, format),
    productSection(report, format),
    conditionSection(report),
    cycleSection(report),
    ...(narrative ? [narrativeSection(narrative, format)] : []),
    noteSection(report, format),
  ];
  const fuller = [...first, ...unbroken(inShort)];
  return !overflow && heightOf(fuller) <= room
    ? [fuller, ...paginate(details, room)]
    : [first, ...paginate([inShort, ...details], room, overflow)];
}

/**
 * The one page of HTML that every printer is given. It is already cut into sheets, each with its
 * own footer, because iOS prints neither page counters nor repeated fixed boxes.
 */
export function pdfDocument(contents: PdfContents, paper: Paper, format: Format) {
  const pages = pagesOf(contents, paper, format);
  const title = `Skin Diary, ${format.range(contents.report.range)}`;
  const sheets = pages.map(
    (blocks, index) => markup`<section class="sheet">${blocks}<footer>
<p>${DISCLAIMER}</p>
<p class="row apart"><span>${title}. Made on ${format.day(contents.madeOn)}.</span><b>Page ${index + 1} of ${pages.length}</b></p>
</footer></section>`,
  );
  const { html } = markup`<!doctype html>
<html lang="en"><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="format-detection" content="telephone=no">
<title>${title}</title>
<style>${styles(paper)}</style>
</head><body>${sheets}</body></html>`;
  return { html, pageCount: pages.length };
}
