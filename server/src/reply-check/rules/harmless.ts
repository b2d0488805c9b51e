import { anyOf, CLINICIAN, phrases } from '../phrases';

const CLAIM = String.raw`(?:an? |any |the )?(?:medical |treatment |professional )?(?:diagnos\w+|advi[cs]e|causes?|causation|recommend\w*(?: (?:any |a )?treatments?)?|predictions?|conclusions?|links?)`;
const SEEN = anyOf`
  see(?:n|ing)?, ma[dk]e out, counte?d?, judged?, assess(?:ed)?, compared?, read, tell, told, described?
  calculated?, worked out, determined?, distinguish(?:ed)?, estimated?, shown?, given, summari[sz]ed?, measured?
`;

/** Phrases that hold a ruled-out word and claim nothing. They are blanked before the rules run. */
export const HARMLESS = phrases`
  (?:not|no|nor|without|rather than)(?: (?:intended as|meant as|offer|give|make|provide|show|establish|imply|prove|proof of|evidence of|constitute))? ${CLAIM}(?! for)(?:,? (?:or|nor|and) (?:give )?${CLAIM})*(?: can be drawn| is implied)?
  (?:(?:does|do|can) not (?:show|say|tell(?: you| us)?|mean|prove|establish)|says? nothing about) (?:why|(?:that |whether |if )?(?:one|either|what|anything) (?:\w+ )?(?:caus\w+|led to|affect\w+))
  (?:can|could)(?: not)?(?: \w+ly| also| all| still| just| both)?(?: be)?(?: \w+ly)? ${SEEN}, you could not
  (?:data|diary|records?|notes?|entry|entries|logs?|figures|stats|statistics|tags?|\d) (?:also )?indicate[sd]?
  (?:indicat\w+|means?|meaning) (?:an? )?(?:very |more |less |slight )?(?:calm\w*|intens\w+|lower|higher|decrease|increase|drop|rise|fall)
  worth (?:noting|mentioning), (?:days?|weeks?|months?)'s?'? worth
  (?:weather|light|lighting|humid|dry|outdoor|environmental|these) conditions, no signs? of (?:\w+ )?(?:blur|glare)
  looks? like (?:a close-up|an? (?:indoor|outdoor)|daylight|natural|indoor|window), what (?:your|the) (?:\w+ ){1,3}looked like
  (?:looks like|possibly|probably|likely|perhaps) (?:part of )?(?:an?|the) (?:left |right |inner |upper |lower )?(?:forearm|arm|leg|shin|thigh|cheek|wrist|elbow|knee|bathroom|window|lamp)
  your skin(?:'s)? condition(?= (?:score|was|over|from|during)), (?:figures|numbers|averages?|this|these) (?:\w+ )?c[ao]mes? from (?:your|the|only|\d+)(?= (?:\d|diary|logged|entries|days))
`;

export const GIVING_A_REASON = phrases`because, due to, reasons?, therefore, (?:which|this|that) means`;

/** Why the record has a gap, or why the person did something, is no claim about their skin. */
export const ABOUT_THE_RECORD = phrases`
  you (?:\w+ )?(?:stopped|paused|skipped|missed|dropped|switched|did not (?:log|use|record))
  (?:no|not|few) (?:\w+ ){0,3}(?:entry|entries|logged|recorded|shown|given|included|data|figures?|average|comparison|readings?|photos?|notes)
  unlogged, missing, gaps?, blank, left out
`;

/** A photo's description may reason freely about how the photo was taken. */
export const ABOUT_THE_PHOTO = phrases`
  lighting, (?:the|warm|low|dim|even|natural|overhead|yellow|side|window|bright|harsh|indoor|ceiling) light(?! (?:pink|red|brown))
  behind the (?:person|head|subject), daylight, lamp, flash, glare, shadows?, blur\w*, focus\w*, fram(?:e|ed|ing), crop\w*, angle, resolution
  grain\w*, (?:over|under)-?exposed, backli\w+, reflection, (?:colou?r|yellow|orange|blue|warm) cast, camera, lens, background
  light is, detail, phone, filter, ruler, window, movement, (?:was|been) taken
  colou?rs? (?:may|might|could) (?:not be|differ|look|appear|be (?:\w+ ){0,2}(?:off|inaccurate))
  (?:useful|usable|helpful|enough|of (?:\w+ )?use) (?:\w+ ){0,2}(?:to|for|as), usefulness, (?:hard|harder|difficult|easy|easier) to ${SEEN}
  ${CLINICIAN} (?:\w+ ){0,4}(?:${SEEN}|an? \w+ (?:view|picture|sense|look)|useful)
`;

/** These turn talk of the photo into talk of the skin's past or future. */
export const BEYOND_THE_PHOTO = phrases`
  inflam\w+, persists?, treat\w*, sweat\w*, scratch\w+, pick\w+, rubb\w+, irritat\w+, heal\w*, fade\w*, spread, scar, clear up
  worse\w*, settle, gone, go away, days, weeks, in person, should (?:see|look|check|be (?:seen|checked|shown|examined)), appointment, prescri\w+, nothing
`;

export const JUDGING_A_PHOTO = phrases`
  perhaps, if it, as if, ideal, should, ideas?, fits?, fine, natural, normal, probably, possibly, (?:un)?likely, is (?:\w+ )?better, needs?
`;

/** A photo can show a cream, or sunlight, for what it is. */
export const ON_THE_SKIN = phrases`
  (?:layer|film|trace|smear|sheen|tube|bottle|jar|pot|tub|bar)s? of, residue, cream-colou?red, (?:direct|bright|by the) sun, the sun is
`;

export const LEFT_OPEN = phrases`
  ask\w*, wonder\w*, whether, if, thought, think\w*, worr\w+, suspect\w*, mention\w*, words?, not, no
`;

/** Brands are in no dictionary. */
export const NAMES_A_PRODUCT = phrases`
  you (?:\w+ )?(?:used|started|stopped|added|applied|tried|began|switched), listed, routine, products?
  (?:was|were) (?:used|started|stopped|added|applied)
`;
