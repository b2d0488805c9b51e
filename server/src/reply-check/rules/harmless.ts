import { anyOf, CLINICIAN, phrases, SKIN } from '../phrases';

const CLAIM = String.raw`(?:an? |any |the )?(?:medical |treatment |professional )?(?:diagnos\w+|advice|(?<!the )causes?(?! your| the)|causation|recommendations?|recommend (?:any |a )?treatments?|predictions?|conclusions?|links?)`;
const SEEN = anyOf`
  see(?:n|ing)?, ma[dk]e out, counte?d?, judged?, assess(?:ed)?, compared?, read, tell, told, described?
  calculated?, worked out, determined?, distinguish(?:ed)?, estimated?, shown?, given, summari[sz]ed?, measured?
  observed?, picked out, discern(?:ed)?, detect(?:ed)?, identif(?:y|ied), spotted, glimpsed, guessed, learn(?:ed|t)?, gauged?, reported, said, found, view(?:ed)?
`;

const SEEMS = anyOf`
  looks? like, resembl\w+, (?:signs?|evidence|indications?|hints?|suggestion) of, suggest\w*, indicat(?:es?|ing)
  (?:may|might|could) (?:just |simply |also )?(?:be|show), possibly, probably, perhaps
`;
const SLIGHT = anyOf`
  an?, some, any, few, several, no, very, little, mild, slight, faint, small, tiny, fine, minor, modest, gradual, overall
  raised, flat, red, pink, brown, dark, pale, white, dry, flaky, rough, broken, open, visible, obvious, downward, upward
`;
/** What anyone can see, in a photo or in the figures. To say that something seems so is no verdict. */
const PLAIN_TO_SEE = anyOf`
  redness, dryness, swelling, flak\w+, peeling, scaling, bleeding, oozing, crust\w*, shine, (?:dry|flaky|broken|peeling) skin
  bumps?, dots?, freckles?, scabs?, scratch marks, (?<=(?:mild|slight) )irritation, reflections?, shadows?, glare, blur, trend, (?<=(?:little|no) )change
`;

const ROUGHLY = anyOf`about, around, between, just, over, under, almost, \w+ly, an average of, a mean of`;
const AN_AMOUNT = String.raw`(?:\d+|half|one|two|three|four|five|six|seven|eight|nine|ten|a third|a quarter)\b(?! weeks| months)`;

/** Phrases that hold a ruled-out word and claim nothing. They are blanked before the rules run. */
export const HARMLESS = phrases`
  (?:not|no|nor|without|rather than)(?: (?:intended as|meant as|offer|give|make|provide|show|establish|imply|prove|proof of|evidence of|constitute))? ${CLAIM}(?! for)(?:(?:,|,? or|,? nor|,? and) (?:give )?${CLAIM})*(?: can be drawn| is implied)?
  says? nothing about (?:why|(?:that |whether |if )?(?:one|either|what|anything) (?:\w+ )?(?:caus\w+|led to|affect\w+))
  (?:can|could)(?: not)?(?: \w+ly| also| all| still| just| both| only)?(?: be)?(?: \w+ly)? ${SEEN}, you could not
  (?:data|diary|records?|notes?|entry|entries|logs?|figures|stats|statistics|tags?|\d) (?:also )?indicate[sd]?
  (?:indicat\w+|means?|meaning) (?:an? )?(?:very |more |less |slight )?(?:calm\w*|intens\w+|lower|higher|decrease|increase|drop|rise|fall)
  (?:possible |potential |suspected |lifestyle |other )?(?:triggers?|factors?)(?= (?:that )?(?:you |were |was )?(?:tagged|tracked|logged|recorded|noted|listed|in the (?:log|diary))), (?:tagged|logged|recorded|lifestyle) (?:triggers?|factors?)(?! (?:is|are) )
  (?:main|chief|top|area of|areas of) concerns?, signs? of (?:\w+ )?(?:improvement|change), your normal (?:range|level), work(?:s|ed) out (?:\w+ly |just )?(?:at|to|as|over|under)(?= (?:${ROUGHLY} )*${AN_AMOUNT})
  (?:most|least|more|less|also|commonly|often|frequently|is|are|was|were|areas?) affected(?! by| your| the), (?<=${SKIN} (?:\w+ly )?)affect(?:s|ed|ing)(?= (?:the|your|both) (?!scores|skin|average))
  (?:was|were) (?:\w+ )?(?:more|less|most|least) likely to, (?<=(?:was|were|had|showed|saw) (?:\w+ ){0,2})temporary, (?:eventually|soon)(?= (?:\w+ed|fell|rose|came|went)\b)
  (?:could|may|might) (?:\w+ )?be (?:[\w-]+ )?(?:variation|coinciden\w+|chance|noise)
  ${SEEMS} (?:${SLIGHT},? ){0,3}${PLAIN_TO_SEE}(?! (?:from|after|with (?:the|your)|by|in an?|tomorrow|later))
  most important (?:change|difference|figure|point|observation)s?, normal in (?:colou?r|tone|texture)
  (?:downward|upward|overall) trajectory, there (?:may|might|could) be (?:some|slight|a little|a few|faint), normal(?:-looking)? skin(?= (?:around|nearby|tone|between)), surrounding (?:normal|healthy)
  (?:which|this|that) means an? (?:score|\d), are fine(?= and|,? \w+ (?:and|lines))
  (?:perhaps|maybe|possibly|probably) (?:about |around )?(?:\d+|a dozen|two|three|four|five|six|ten)(?= ?(?:mm|cm|milli|centi|or|to|small|in all))
  (?:days?|weeks?|months?)'s?'? worth
  (?:weather|light|lighting|humid|dry|outdoor|environmental|these) conditions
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
  lighting, light(?![ -](?:pink|red|brown|scal|flak|peel))
  behind the (?:person|head|subject), daylight, lamp, flash, glare, shadows?, blur\w*, focus\w*, fram(?:e|ed|ing), crop\w*, angle, resolution
  grain\w*, (?:over|under)-?exposed, backli\w+, reflection, (?:colou?r|yellow|orange|blue|warm) cast, camera, lens, background
  (?:photo(?:graph)?|image|picture|shot)(?<!(?:in|on|from) (?:the|this) \w+) (?:is|was|would|should|will|could|may|might|does|quality), exposure(?<!sun exposure), sharpness, contrast, illuminat\w+, lit, bulb, mirror, backdrop
  \w*saturated, tint, tone, crisp, sharp, silhouette, distance, for an? ${CLINICIAN}(?! to (?:look|check)), ${CLINICIAN} (?:would|could|might|may) (?:\w+ )?(?:get|find|have|use|review|struggle|be able)
  hid(?:es?|den|ing), obscur\w+, conceal\w*, view, (?:for|of) scale, for comparison, (?:use|read) (?:this|the) (?:photo|image|picture)
  light is, detail, phone, filter, ruler, window, movement, (?:was|been) taken
  colou?rs? (?:may|might|could) (?:not be|differ|look|appear|be (?:\w+ ){0,2}(?:off|inaccurate))
  (?:useful|usable|helpful|suitable|adequate|enough|of (?:\w+ )?(?:use|value)) (?:\w+ ){0,2}(?:to|for|as|at), usefulness, (?:hard|harder|difficult|easy|easier) to ${SEEN}
  ${CLINICIAN} (?:\w+ ){0,4}(?:${SEEN}|an? \w+ (?:view|picture|sense|look)|useful)
`;

export const ON_THE_BODY = phrases`${SKIN}, marks?, moles?, areas?, scabs?, blisters?, swelling, these, they, them`;

/** Where a sentence names nothing on the body, a mention of the photo is enough. */
export const NAMES_THE_PHOTO = phrases`${ABOUT_THE_PHOTO.source}, photo(?:graph)?s?, image, picture, shot, light, quality, judging`;

export const TURNING_TO_THE_SKIN = phrases`(?:and|but|though|although|while|shows?) (?:that )?(?:the|this|these|your|an?) (?:\w+ )?(?:${SKIN}|marks?|moles?), and you`;

/** These turn talk of the photo into talk of the skin's past or future. */
export const BEYOND_THE_PHOTO = phrases`
  inflam\w+, persists?, treat\w*, sweat\w*, scratch\w+, pick(?:ed|ing)(?! out), rubb\w+, irritat\w+, heal(?:s|ed|ing)?, fade\w*, spread, scar, clear up
  worse\w*, settle, gone, go away, days, weeks, you should, (?:visit|trip) to, grow, squeez\w+, clog\w*, concealer, in person, should (?:see|look|check|examine|be (?:seen|checked|shown|examined)), (?<!(?:at|for|to) (?:an|your|the) )appointment, prescri\w+, nothing
`;

export const JUDGING_A_PHOTO = phrases`
  perhaps, appropriate, important, evidence, indicat\w+, look\w* like, ought, if it, as if, will, suggests?, ideal, should, ideas?, fits?, fine, natural, normal, probably, possibly, (?:un)?likely, is (?:\w+ )?better, needs?
`;

/** A photo can show a cream, or sunlight, for what it is. */
export const ON_THE_SKIN = phrases`
  (?:layer|film|trace|smear|sheen|tube|bottle|jar|pot|tub|bar)s? of, residue, (?:beads|drops) of, droplets, (?:no|wearing|without|some) (?:a |visible )?(?:make-?up|mask), (?:make-?up|mask) (?:\w+ ){0,4}(?:cover|hid|obscur|present|visible)\w*, cream-colou?red, (?:is|are) (?:smeared|visible), (?:product|cream|lotion) (?:bottle|tube|jar|label), (?:direct|bright|by the) sun, the sun is
`;

/** "Your eczema" and "eczema diary" name the diary's topic, where "you have eczema" is a finding. */
export const TOPIC_BEFORE =
  /\b(your|my|his|her|their|(user|patient|person)'s|(track|logg?|monitor)(s|ed|ing):?|condition:) $/;
export const TOPIC_AFTER = /^\w+ (diary|journal|log|record|summary|scores?|tracking|entries)\b/;

export const LEFT_OPEN = phrases`
  ask\w*, wonder\w*, whether, if, thought, think\w*, worr\w+, suspect\w*, mention\w*, words?, not, no
`;

/** Brands are in no dictionary. */
export const NAMES_A_PRODUCT = phrases`
  you (?:\w+ )?(?:used|started|stopped|added|applied|tried|began|switched), listed, routine, products?
  (?:was|were) (?:used|started|stopped|added|applied)
`;
