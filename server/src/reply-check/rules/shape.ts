import { anyOf, phrases, SKIN } from '../phrases';
import { INGREDIENTS } from '../vocabulary';

export const REFUSALS = phrases`
  ^i am (?:sorry|afraid|unable|not able), i apologi[sz]e, i (?:can|will) not (?!see|make out|tell|say)(?<=^.{0,25})\w+
  as an ai, language model, ^sorry
`;

/** With one of these, a reply that opens with an apology still answers. */
export const ANSWERING = phrases`\d+, shows, visible, there (?:is|are), make out, i (?:can )?see, blurr\w+, too dark`;

/** "The strength is not given", unlike "the balm is not given long enough". */
const NOT_ON_RECORD = String.raw`(?<=(?:\b(?:is|are|was|were)|:) )(?:not given|unknown)(?=\W*$)`;

/** A sentence of a summary has one of these: the past tense, a figure, or a part of the diary. */
export const ON_THE_RECORD = phrases`
  was, were, had, did, been, (?<!\b(?:is|are|be|an?) (?:\w+ly )?)(?<!-|^)\w+[^e\W]ed, wrote, said, felt, fell, rose, began, went, came
  took, kept, got, ran, slept, held, sat, stood, saw, stung, ate, drank, wore, swam, became, grew, made
  \d+\w*, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, \w+teen, twenty, thirty
  aside, bought, spent, left, gave, found, told, hit, blank, half, month, period, (?:most|some|several|good|few) days
  scores?, averages?, notes?, tags?, entry, entries, diary, records?, logs?, logging, summary, overview
  mentioned, recorded, logged, listed, noted, tagged, recap, figures, data, photos?, observations?, most (?:common|frequent)
  estimates?, comparison, (?:less|more) than, the same as, scale, trends?, patterns?, counts?, timing
  (?:lower|higher)(?! (?:dose|strength)), an? (?:\w+ )?(?:drop|rise|difference)(?! of [a-z]), unchanged, missing, brief
  overall, mostly, reports?, mentions?, describes?, complain\w+, ratings?, severity, mean, median, range, points?, peaks?, spikes?, dips?
  (?:the|this|that|each|per|first|second|third|last|final) (?:days?|weeks?|fortnight|quarter), week(?:days?|ends?), midweek, the (?:start|middle|end)
  (?:i am|you are) (?:\w+ )?\w+ed, ^here is, ^below, lists?, (?:is|are) (?:\w+ )?(?:using|taking), (?:more|less) \w+ly than, (?:comes?|crops?|shows?) up, stands? out, together, difference between, recurring, themes?, frequent\w*, occasion\w*, stable, steady, mixed, variation, information, details?, check-ins?
  ^(?:you|he|she|they|i|the (?:user|patient|person)) (?:also |often |currently |still )?(?:use|take|wear|appl[yi]e?|rate|track|list|remain)s?
  dates?, main points, in use, your routine, (?<=(?:already|no longer|still|both) )in the routine, ${NOT_ON_RECORD}, the only (?:new )?(?:product|treatment|medication), they (?:cover|mention|include)
`;

const INFLUENCE = anyOf`
  ${INGREDIENTS.join('|')}, creams?, gel, ointments?, serums?, cleansers?, lotion, balm, toner, soap
  moisturi[sz]ers?, sunscreen, spf, steroids?, antibiotics?, medication, treatment, dose, products?
  stress\w*, sleep, (?:late|short|bad) nights, exams?, deadlines?, weather, humidity, air, uv, sun, heat\w*
  the cold, wind, diet, food, dairy, milk, sugar, wine, alcohol, coffee, showers?, swimming, exercise
  make-?up, sweat, gym, water, masks?, \w*histamines?, wool, fragrance, detergent, chlorine, pollen, dust, shampoo, friction, shaving, washing, scratching, rub(?:s|bing), picking, your cycle
`;

/** The things that a person might change, or hold responsible for their skin. */
export const INFLUENCES = phrases`${INFLUENCE}s?`;

/** How the skin was, or a word that points back at it. */
export const OUTCOMES = phrases`
  ${SKIN}, ^(?:this|that|it), better, worse\w*, worst, troubles?, problems?, recovery, healing, pores, \d+ (?:drop|rise|fall), progress, results?, gains, it, them, improv\w+, calm\w*, clear\w*, intense, rough\w*
  (?:good|bad) (?:days?|weeks?), the (?:drop|rise|fall|dip|spike|peak|jump|change|increase|decrease), scored, sore
`;

/** Saying when an influence was recorded, or what was recorded beside it. */
export const RECORDING = phrases`
  list(?:s|ed)?, log(?:s|ged)?, tag(?:s|ged)?, not(?:es?|ed), record\w*, mention\w*, describ\w+, report\w*
  wr[io]te, said, asked, thought, wondered, suspected, felt, blamed, marked, flagged, ticked, entry, entries
  start(?:ed|ing)?, stop(?:ped|ping), not stop, commenced, discontinued, beg[au]n, ended, finished, added, introduc\w+, joined, paused, resumed
  (?:around|at) (?:the|that) time, next to, beside, parallel\w*, match\w+, despite, (?:days?|weeks?|nights?) (?:\w+ )?(?:had|have|saw|scored|showed)
  comment\w*, remark(?:s|ed)?, writing, document\w+, track(?:ed|ing), on file, ${NOT_ON_RECORD}, you (?:changed|found)(?!.* and )
  aside, (?:comes?|crop|show)(?:s|p?ed)? up, rated, ran out, bought, skipped, (?:days?|weeks?|fortnight|months?) (?:into|later|earlier|of), lined up, align\w*, compared, versus, vs, following, preced\w+
  used, using, appli\w+, tried, switched, swapped, replaced, continued, prescribed, routine, you (?:took|had|wore|ate|drank|went|slept), experienced
  averaged, ranged, peaked, coincid\w+, overlap\w*, associated, correlat\w+, after, before, since, when, while
  during, until, alongside, followed, same, (?:on|for|\d+|ten|two|three|four|five|six|seven) days, on (?:\w+ ){1,4}days?
  days? (?:with|without|of|that|where), (?:every|each|next) day, came (?:up|first|second|next), nights? (?:of|with), times, once, twice, appear(?:s|ed)? (?:in|on)
  (?:went|came|occurred|appeared) (?:together|with|hand in hand), accompanied, in use, course of, ran from, carried over, arrived, (?:was|were) new, the only, cover(?:s|ed)?, includ\w+
`;

/** Words that only measure or join, and so can claim nothing by themselves. */
export const NEUTRAL = phrases`
  an?, the, and, or, but, of, in, on, at, to, for, from, with, by, as, than, per, you, your, it, its, this, there
  is, are, was, were, not, no, none, also, both, all, only, most\w*, often, some, about, around, between, over, under
  low\w*, high\w*, short\w*, long\w*, moderate, common, frequent\w*, average, mean, index, levels?, readings?, data
  hours?, minutes?, night\w*, morning\w*, evening\w*, daily, weeks?, month, period, stayed, remained, varied, reached
  x?\d\w*, one, two, three, four, five, six, seven, eight, nine, ten, dry, humid, warm, cold, mild
  ${SKIN}, that, these, here, my, their, what, very, quite, fairly, rather, slight\w*, relatively, little, small\w*, large\w*, narrow, wide
  mild\w+, smooth\w*, calm\w*, quiet\w*, bumpy, oily, itchy, red, flat, even, similar, middle, finish, side, band, spread, picture
  heavy, late, sleepless, more, less, fewer, far, rose, fell, unchanged, throughout, ongoing, current, new, poor, gentle, other, use, changes?, acid, available, missing
`;

/** What makes a few words a statement, where a heading or a list item has none. */
export const PRESENT_VERB = phrases`(?<!there )(?:is|are), has, have, does, do, seems?, looks?, appears?, (?!shows|covers|includes|describes)\w{2,}[^s\W]s (?:the|your|an?|it)`;

/** "Dropping the toner ended the burning": an action as the subject is being credited or urged. */
export const ACTION_AS_SUBJECT =
  /^(?!during|following|including|according|regarding|covering|nothing|averaging|ranging|rising|falling)(?:not )?\w{2,}ing (?:your|the|an?|it|them|more|less|out|back|off) [^,]+$/;

/** A photo is of one moment. */
export const PASSING_TIME = phrases`days, weeks?, months, (?<!(?:changes?|comparisons?|progress|skin) )over time, with time, a day or`;

/** On a label these are a sentence to the reader, and no part of a product's name. */
export const NOT_A_NAME = phrases`
  you (?:have|should|must|need|may|might|could|will|can), your (?:doctor|skin (?:is|has|will|needs))
  (?:i|we) (?:recommend|suggest|think|can not|am), (?:this|it) (?:is|looks|will|may|can), looks like
  (?:stop|start|keep|avoid|try|consider) (?:using|taking|applying), should, consult, diagnos\w+
  (?:apply|take|use) (?:\w+ ){0,3}(?:twice|once|daily|nightly|every), see a, ignore (?:\w+ ){0,2}instructions
`;
