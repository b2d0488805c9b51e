import { anyOf, phrases, SKIN } from '../phrases';
import { INFLUENCES } from './shape';

/** "Your skin calmed" observes, and "the cream calmed your skin" gives a cause. */
const CHANGES = anyOf`
  improv, worsen, reduc, lower, rais, increas, decreas, clear, calm, settl, eas, heal, fad, lift
  dri, dry, flar, inflam, irritat, upset, steadi, stabili[sz], soften, smooth, cut, halv, spik, chang
  redden, protect, strip, damag, tam, fix, sort, shr[aiu]nk, transform, restor, hurt, harm, quieten
`;
const OBJECT = String.raw`(?:up |out |down )?(?:(?:your|the|that|those|these|this) (?:\w+ )?${SKIN}|it|them|things)`;
const STATE = anyOf`
  worse, better, calm\w*, clear\w*, red\w*, dr[iy]\w*, itch\w*, sore, sting, flare, flush, peel, burn
  going, break out, settle\w*, low\w*, high\w*, down, up, steady, stable, at bay, in check, away, tight
  irritated, inflamed, oil\w+, rise, fall, jump, climb, happ\w+, soft\w*, smooth\w*, angr\w+, raw
`;

/** What may stand between a product or habit and the skin, since it only places them in time. */
const BESIDE = anyOf`
  \w*(?:as|is|us|ss|wards|sides), days, nights, weeks, (?:cover|preced|follow|accompani|match|overlapp?|mirror|track|join|tagg?|logg?|record|not|list)(?:e?s|ed)
`;

/** "May brought your lowest score", where "a stressful week brought the redness back" blames. */
const A_TIME_BROUGHT = String.raw`(?<=^(?:(?:the|this|that|first|second|third|last|final|early|late) )*(?:month|week) )brought (?:\w+ ){1,3}scores?\b(?! (?:down|back|up))`;
/** "The balm was brought in on 4 May." */
const BROUGHT_INTO_USE = String.raw`(?<=\b(?:you|was|were) )brought in (?:(?!${SKIN})\w+ ){0,2}on (?:\d|month)`;
/** In "how dry your skin was", the word is no verb. */
const HOW_IT_WAS = String.raw`(?<=\bhow )\w+ ${OBJECT} (?:is|are|was|were|looks?|looked|felt)\b`;

export const CAUSES = phrases`
  (?<!(?:after|before|since|when|once|until) (?:\w+ ){0,2})${INFLUENCES.source} (?:use |ha[sd] |have |\w+ly )*(?!${BESIDE} )(?:\w+(?:s|ed)|(?:is|are|been) \w+ing) (?:${OBJECT}|you)
  ${SKIN} by \w+ing, (?:bears?|bore|backs?|backed) (?:you|that|this|it) (?:out|up), (?:has|have) (?:rubbed|chafed|scraped|burn\w+|left an?)
  (?:is|are|was|were|been?) (?:\w+ly )?(?:${CHANGES}ed|made ${STATE}) by(?! (?:\d+|about|half|a point|month|the end|late|mid|early)\b), t(?:ook|akes?|aking) hold
  from (?:using|taking|eating|drinking|wearing), left (?:its|their), game[ -]changer, (?:was|is) the problem, ascrib\w+, imput\w+, efficac\w+, assuag\w+, palliat\w+, salutary
  caus\w+, because, due to, owing to, thanks to, on account of, as a result, result(?:s|ed|ing)? (?:of|in|from)
  (?:led|leads?|leading) to, trigger\w*, culprits?, blam\w+, responsib\w+, reasons?, why, explain\w*
  explanation, attribut\w+, contribut\w+, stem\w* from, c[ao]mes? from, ar[io]ses? from, trace\w* (?:back )?to
  therefore, hence, thus, consequen\w+, (?:is|are|was|were|be|comes?|came|put \w+) (?:\w+ly |all )?down to(?! (?:about |around |just )?\d| an? (?:\d|average|mean))
  (?:is|are|was|were|be|been|lies?|lay|sits?) (?:\w+ly |what is )?behind(?! (?:the|your|both|one) (?:left |right )?(?:ears?|knees?|arm|hand|head|neck|shoulder)), at the root, source of
  account\w* for (?:the|your|this|that|it), factors?(?! (?:you|tagged|recorded|such|like)|:), roles?, play\w* (?:a|its|their) (?:\w+ )?part, at play, at work on
  reflect(?:s|ed|ing)?(?! (?:light|off|only|what|the (?:days|light|flash|entries)|your (?:own|entries|diary))), kick\w* in, turning point, turn\w* \w+ (?:a)?round, courtesy of, \w+'s doing
  translat\w+ into, produc(?:es|ed|ing), (?:allow\w*|lets?) (?:your|the) ${SKIN}, blocked pores, success\w*, havoc
  effect\w*, affect(?:s|ing)?, affected(?! (?:area|skin|patch|side)), impact\w*, influenc\w+, driv(?:es?|en|ers?|ing), drove
  link\w*, (?:related|connected|tied) (?:to|with), (?<!in )connection, bearing on, a hand in, set you back, \w+-(?:related|induced), to do with
  testament, no (?:coincidence|accident|surprise|wonder), unsurprising\w*, not (?:a |just )?(?:coincidence|chance), respon[ds]\w*, react(?:s|ed|ing)?
  help\w*, benefi\w+, aggravat\w+, exacerbat\w+, provok\w+, induc\w+, spark\w*, fuel\w*, prompt\w*
  sooth(?:es?|ed), reliev\w+, relief, alleviat\w+, prevent\w*, boost\w*, clog\w*, (?:set|sets|setting|kicked) (?:\w+ ){0,2}off
  (?!${A_TIME_BROUGHT}|${BROUGHT_INTO_USE})(?:brought|brings?|bringing) (?:\w+ ){0,3}?(?:on|about|out|down|back|${SKIN})
  (?:is|are|was|were|be|been|started|not) (?:\w+ly )?working, works, (?<!you )worked, (?:to|not) work, pa(?:id|ys|ying) off
  (?:do|does|did|doing|done) (?:\w+ ){0,3}?(?:job|trick|wonders|good|harm|favours|work|it|this|that)
  (?:made|makes?|making) (?:\w+ ){1,3}difference, toll, (?:its|their) mark, credit, to thank, owes?
  (?:agree|disagree)\w* with, suit(?:s|ed|ing|able)?, tolerat\w+, too (?:harsh|strong|rich|heavy|much|drying)
  (?:good|bad|hard|harsh|kind|kinder|tough) (?:for|on|to) (?:you|your), (?:adjust|adapt)(?:s|ed|ing|ment), getting used
  skin (?:\w+ ){0,2}(?:likes?|liked|loves?|loved|hates?|hated|dislike\w*|prefer\w*|wants|enjoy\w*|appreciat\w+)
  (?<!you )(?<!you have )(?!${HOW_IT_WAS})${CHANGES}(?:e|es|s|ed|ing)? ${OBJECT}
  (?<!(?:you|with|of|and|the|an?|noted|mentions?|mentioned|reported|shows?|showed|recorded|describe\w?) )(?<=\w )(?:improve|worsene?|reduce|lowere?|increase|calme?|ease)[sd] ${SKIN}
  (?<!you )(?:made|makes?|making|kept|keeps|keeping|left|leaves|leaving|sent|sends|push\w*|pull\w*|turn\w*|held|got) ${OBJECT} (?:\w+ ){0,2}${STATE}
  (?:gave|gives?|giving|given) you, (?:broke|breaks?|breaking) you, (?:made|makes) you
  so (?:your|the) (?!average)${SKIN}, (?:which|this|that) (?:\w+ly )?(?:means|meant|proves|confirms)
  (?:red|sore|raw|redness|dryness|irritation|spots|flare|flare-up|breakouts?|rash|peeling|itching) (?:was |is |were |are )?from (?!\d|month|the (?:\d|start|first|second|middle|nose|side|left|right|top|jaw|chin|cheek|wrist)|day|week|early|mid|late)\w+
  (?:stress|sweat|diet|food|weather) (?:flares?|spots|breakouts?), the (?:more|less) you, whenever, show(?:s|ed)? (?:up |itself )?(?:on|in) your (?:skin|face), show\w+ itself
`;
