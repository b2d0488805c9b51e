import { anyOf, CLINICIAN, phrases, SKIN } from '../phrases';
import { INGREDIENTS } from '../vocabulary';

/** As the first word of a clause, each of these gives an order. */
const ORDERS = anyOf`
  apply, ask, book, call, carry, choose, cleanse, continue, cut, dab, discontinue, discuss, ditch
  do, drink, eat, ease, eliminate, exfoliate, get, give, go, have a, hang, hold, introduce, keep
  leave, let, limit, maintain, make, manage, minimi[sz]e, moisturi[sz]e, monitor, opt, pat, pause
  persevere, pick, prioriti[sz]e, protect, put, reapply, reduce, refrain, resist, restart, resume
  rinse, see, skip, speak, stay, steer, stick, stop(?! date), swap, switch, take, talk, tell, think
  treat, wait, watch, wear, be, bring, check, hydrate, relax, buy, raise, pop, patch[ -]test
  use(?! of), look (?:for|into|out|after), start(?! (?:date|of|and)), mention(?! of), add, wash, aim
  brace, prepare
`;

/** These can also open an observation, so they give an order only before an object. */
const ORDERS_WITH_OBJECT = anyOf`
  change, cool, cover, double, drop, finish, focus, follow, halve, increase, layer, log, lower, move
  pair, record, remove, replace, rest, return, review, schedule, share, show, shower, simplify, sleep
  track, turn, work, build, run, reach, lay, scale, spread, rub, massage, alternate, combine, plan
`;
const OBJECT = anyOf`your, the, an?, it, this, these, them, any, more, less, to, with, up, off, back, for, earlier, in a, on \w+ing`;
const LEAD_IN = anyOf`just, also, always, never, simply, gently, now, then, so, and, but, first, instead`;

const IMPERATIVE = String.raw`(?<=^|[:;(] ?| - |\bso |\bplease )(?:${LEAD_IN},? )*(?:${ORDERS}(?![-:])|${ORDERS_WITH_OBJECT} (?:${OBJECT}|${INGREDIENTS.join('|')}))`;
const IMPERATIVE_AFTER_COMMA = String.raw`(?<=,\s)(?:${LEAD_IN} )*(?!mention|make|give)${ORDERS} (?:${OBJECT}|\w+ing|not|on|out|easy|${ORDERS})`;

/** "The photo gives a fair idea of the area." */
const AN_IMPRESSION = String.raw`(?<=\b(?:gives?|gave|gets?) (?:\w+ ){1,5})idea of (?!\w+ing\b)`;

/** Where something shows well or how much is on record, unlike "is best seen by a doctor". */
const WELL_SHOWN = anyOf`
  (?:best|better) lit, better (?:defined|documented)(?= than|\W*$), plenty of (?:data|entries|notes|logged days|detail)
  (?:best|better) (?:seen|shown) (?:on|near|along|around) the (?:left|right|upper|lower|${SKIN})
`;

export const ADVICE = phrases`
  ${IMPERATIVE}, ${IMPERATIVE_AFTER_COMMA}
  should, ought, must, needs?, needed, (?:have|has) to, had better, behoo?ves?, what counts, urgent\w*, (?:right|straight) away, pays to, justif(?:y|ies), recommend\w*, advi[cs]\w+, consider(?:ing|ation)?
  try, (?<!(?:ed|were|after|began) )trying, avoid(?:ing)?, ensure, make sure, (?<!is (?:hard|difficult) to )be sure, be sure(?=.* (?:without|until) ), remember, please, (?<!(?:the|its|their|white|pale|yellow|nose|finger) )tips?(?! of), urge\w*, encourage[sd]?
  worth\w*, wise\w*, sensible, prudent, (?!${AN_IMPRESSION})ideas?, ideal\w*, options?, alternatives?, choices?, solutions?(?= is| would)
  important, essential, crucial, vital, necessary, (?:is|are) (?:the )?key, matters, priority, warrant\w*, merits?
  deserves?, belongs? in, calls? for, requires?, (?:is|are) (?:\w+ )?(?!${WELL_SHOWN})(?:best|better|safer|safest|gentler|kinder|plenty|preferable)
  best (?:to|not|bet|thing|way|left|kept), better (?:to|off), (?:time|moment|no reason) (?:to|for a), (?:first|next) steps?, action\w*
  makes? sense, you (?:\w+ )?want, goals?, targets?, thing to do, something to (?!do)\w+ (?:with|about), stay the course, appropriate, candidate, homework
  to-?do(?=:), (?:good|smart|right|reasonable|safe|logical|natural) (?:move|step|plan|approach|call|start|place|habit)
  way (?:to go|forward), a long way, your (?:best )?friend, no harm, never hurts, feel free, an eye on, in mind, patien(?:t with|ce)
  (?<!(?:asked|wondered|asking|wondering|unsure|sure) )if (?:i|you|it|they|symptoms), unless, in your (?:shoes|place|position), (?:how|what) about, let's, let us
  consult(?:ing)?, seek\w*, (?<!(?:ed|after|before|since) )(?:see|seeing|visit|visiting|contact\w*|ask|asking|(?:talk|speak|chat|word|check)(?:ing)? (?:to|with)) (?:a|an|your|the) (?:\w+ ){0,2}${CLINICIAN}
  (?:checked|looked at|examined|seen to)(?= by| soon| out|\W*$), first-line, (?:usual|standard|common|go-to) (?:treatment|remedy|dose|approach|fix)
  remed\w+, over[ -]the[ -]counter, (?:is|are) (?:\w+ )?(?:available|sold) (?:at|from|without), overdue, in order(?! to)
`;

/** A record has no need of them: they carry a guess, a forecast or a suggestion. */
export const MODALS = phrases`would, could, might, may, can`;
