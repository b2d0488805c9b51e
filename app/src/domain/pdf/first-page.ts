import { counted, type Format } from '../format';
import { LOGO } from '../logo';
import { ANGLE_NAMES, PHOTO_ASPECT } from '../photos/photo';
import { fitLanes, lanesOf } from '../report/lanes';
import type { PeriodReport } from '../report/report';
import { headlineFigures } from '../report/visit';
import { SCALE_TEXT } from '../report/wording';
import { meanText } from '../score';
import { block, columns, heightOf, textBlock, type Block } from './blocks';
import type { PdfContents, PrintedPhoto } from './contents';
import { widthOf } from './lines';
import { markup } from './markup';
import { paginate, unbroken, type Section } from './pages';
import { COLUMN } from './paper';
import { BODY, INK, SMALL } from './styles';
import { LANE_HEIGHT, markRows, productRow, scoreChart } from './timeline';

const TITLE = { size: 20, width: 310 };

/** Keeps a photo's date and score on one line. */
const CAPTION_WIDTH = 110;

/** The parts that give way, so that the page always holds everything. */
interface Sizes {
  laneRows: number;
  chart: number;
  photo: number;
}

const TIGHTEST: Sizes = { laneRows: 3, chart: 70, photo: 100 };

/** Spare room goes to these in turn: so many more units, of so many points each. */
const GROWTH: [part: keyof Sizes, units: number, points: number][] = [
  ['laneRows', 5, LANE_HEIGHT],
  ['photo', 50, 1],
  ['chart', 20, 1],
  ['laneRows', 12, LANE_HEIGHT],
  ['photo', 70, 1],
  ['chart', 50, 1],
];

function masthead({ range, length }: PeriodReport, format: Format): Block {
  const period = format.range(range);
  // Some languages write dates at twice the length of English.
  const size = Math.min(TITLE.size, TITLE.width / widthOf(period, 1));
  const { cx, cy, r, fill } = LOGO.spot;
  const logo = markup`<svg viewBox="${LOGO.viewBox}" style="width:13pt;height:13pt;margin-right:5pt"><path d="${LOGO.page}" fill="${INK.accent}"/><path d="${LOGO.face}" fill="none" stroke="#fff" stroke-width="${LOGO.faceStroke}" stroke-linecap="round"/><circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}"/></svg>`;
  return block(
    52,
    markup`<header class="row" style="justify-content:space-between">
<div><p class="row strong accent" style="margin-bottom:3pt">${logo}Skin Diary · a self-rated record of ${counted(length, 'day')}</p><h1 style="font-size:${size}pt">${period}</h1></div>
<div style="margin-top:-5pt"><small class="blank">Name</small><small class="blank">Date of birth</small></div>
</header>`,
  );
}

function figures(report: PeriodReport): Block {
  const { previous, length } = report;
  const all = [
    ...headlineFigures(report),
    {
      label: length === 1 ? 'The day before' : `Average, ${length} days before`,
      value: meanText(previous.mean),
      caption: previous.logged > 0 ? `of ${counted(previous.logged, 'score')}` : 'nothing logged',
    },
  ].map(
    ({ label, value, caption }) =>
      markup`<div class="figure"><small>${label}</small><small><b>${value}</b> ${caption}</small></div>`,
  );
  return block(48, markup`<div class="row panel" style="padding:8pt 0 6pt">${all}</div>`);
}

function timeline(report: PeriodReport, sizes: Sizes, format: Format): Section {
  const { shown, more } = fitLanes(lanesOf(report.courses), sizes.laneRows);
  const rest = textBlock(`and ${more} more, listed under Products`, COLUMN, 'small');
  const marks = shown
    .filter(({ medical }) => medical)
    .flatMap(({ courses }) => courses.filter(({ started }) => started).map(({ from }) => from));
  const key = [
    SCALE_TEXT,
    ...(shown.length > 0
      ? [
          'A product’s bar runs from its start to its stop. Medication and treatments are in bold, and a dashed line marks their start.',
        ]
      : []),
  ];
  return {
    title: shown.length > 0 ? 'Daily score, products and tags' : 'Daily score and tags',
    aside: 'Taller is more intense. Gaps are days not logged.',
    rows: [
      scoreChart(report, { height: sizes.chart, marks }, format),
      ...shown.map((lane) => productRow(report.range, lane, format)),
      ...(more > 0 ? [block(LANE_HEIGHT, rest)] : []),
      block(5),
      ...markRows(report),
      block(5),
      textBlock(key.join('\n'), COLUMN, 'small'),
    ],
  };
}

function photoSection(photos: readonly PrintedPhoto[], height: number, format: Format): Section {
  const width = height * PHOTO_ASPECT;
  const size = markup`width:${width}pt;height:${height}pt`;
  // Three photos reach from margin to margin.
  const last = Math.max(width, CAPTION_WIDTH);
  const step = (COLUMN - last) / 2;
  const cells = photos.map(({ uri, title, date, score }, index): [number, Block] => {
    const picture =
      uri === null
        ? markup`<small class="photo panel" style="${size};padding:8pt">This photo can’t be opened.</small>`
        : markup`<img class="photo" style="${size}" alt="${title}" src="${uri}">`;
    const caption = markup`<p class="strong">${title}</p><small class="lines">${format.day(date)} · score ${score}</small>`;
    return [
      index < 2 ? step : last,
      block(height + 5 + BODY.line + SMALL.line, [picture, caption]),
    ];
  });
  const [first] = photos;
  return {
    title: 'Photos',
    aside:
      first &&
      `${ANGLE_NAMES[first.angle]} view, chosen from the days with a photo. Light and colour can differ.`,
    rows: first ? [columns(...cells)] : [],
  };
}

function questionSection(questions: readonly string[]): Section {
  const rows = questions.map((question, index) =>
    columns(
      [16, block(BODY.line + 2, markup`<p class="strong accent">${index + 1}.</p>`)],
      [COLUMN - 16, textBlock(question, COLUMN - 16)],
    ),
  );
  return { title: 'My questions for this visit', rows };
}

/**
 * The page that stands alone: period, figures, chart, courses, photos and questions. Questions that
 * even the tightest layout can't hold start a second page.
 */
export function firstPage(
  { report, photos, questions }: PdfContents,
  room: number,
  format: Format,
): Block[][] {
  const top = [masthead(report, format), figures(report)];
  const asked = questionSection(questions);
  const laidOut = (sizes: Sizes) => [
    ...top,
    ...unbroken(timeline(report, sizes, format)),
    ...unbroken(photoSection(photos, sizes.photo, format)),
  ];

  const sizes = { ...TIGHTEST };
  const useful: Sizes = {
    laneRows: lanesOf(report.courses).length,
    chart: Infinity,
    photo: photos.length > 0 ? Infinity : 0,
  };
  let spare = room - heightOf([...laidOut(sizes), ...unbroken(asked)]);
  for (const [part, units, points] of GROWTH) {
    const added = Math.max(
      0,
      Math.min(units, useful[part] - sizes[part], Math.floor(spare / points)),
    );
    sizes[part] += added;
    spare -= added * points;
  }
  return paginate([asked], room, laidOut(sizes));
}
