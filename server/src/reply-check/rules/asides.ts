import { anyOf, CLINICIAN, has, phrases, SKIN } from '../phrases';
import { INFLUENCES, OUTCOMES } from './shape';

const THE_TEXT = anyOf`summary, overview, report, recap, description, rundown, breakdown, write-up, observations`;
const THE_DATA = anyOf`
  ${THE_TEXT}, data(?:set)?, diary, records?, logs?, entries, figures?, numbers, stat(?:istic)?s, averages?, \d
  mean, counts?, totals?, comparisons?, sample, information, results, scale, gaps?, percentages?, ratings
`;
const TELL = anyOf`
  say, said, tell, told, known?, establish\w*, determin\w+, prov(?:e[sdn]?|ing), conclude[sd]?, conclusions, infer\w*, sure, certain
  confirm\w*, identif\w+, interpret\w*, guess\w*, speculat\w+, comment, judge, assess, impl(?:y|ie[sd]), attribute[sd]?
  claims?, assum\w+, diagnose, drawn?, summari[sz]\w+, describe, report, compare, calculate, explain, state[sd]?
`;
const NO = anyOf`
  (?<!hard )not, no(?! doubt| question), nor, neither, never, nothing, none, without, unable, impossible, insufficient
  too (?:few|little|short|small|early|sparse), (?:hard|difficult)(?= to), limits
`;
const OPINION = anyOf`
  diagnos\w+, advice, recommendations?, recommend (?:any |a )?treatments?, opinions?, guidance, judge?ments?, predictions?, forecasts?
  causa\w+, causes?(?! for| of| you), cause[ -]and[ -]effect, explanations?, conclusions, substitute, replacement, interpretations?, suggestions?
`;
const A_LINK = anyOf`
  caus\w+, link\w*, connect\w+, relat\w+, effect\w*, affect\w*, impact, influenc\w+, reasons?, why, expla\w+, responsible
  trigger\w*, help\w*, contribut\w+, attribut\w+, led to, due to, role, behind, impl(?:y|ies), suggest\w*, indicat\w+, evidence
`;
const MODAL = anyOf`can, could, may, might, would`;

const AT_STAKE = phrases`${OUTCOMES.source}, ${INFLUENCES.source}, ${CLINICIAN}, you, it, this (?!${THE_DATA})\w+`;

/** Openings that claim nothing, so that what follows is judged by itself. */
const LEAD_INS = phrases`
  ^(?:please )?(?:note|(?:keep|bear) in mind|be aware|remember)(?: that|(?=[,:]| th)), as you can see, ^below,? you will find(?= (?:\w+ ){1,3}(?!\d)${THE_DATA}\b)
  (?:it is )?(?:also )?(?:important|worth|interesting) (?:to note|to remember|noting|mentioning(?= that|:)|pointing out)(?: that)?
  it should be noted that, it (?:looks|seems|sounds) (?:like|as if|as though)(?= (?:the|you|your|there|days?|things|month|\d+)\b)
  (?<=${THE_DATA} )(?:suggests?|indicates?|points? to|reflects?|means?)(?= (?:that|all|only|\d+|mild|moderate|an? (?:\w+ )?(?:(?:calm|quiet|low|high|mild|bett|steadi)er|trend|improvement|rise|fall|drop|decline|increase|decrease|mix|month|week|period))\b)
`;

/** Kinds of clause that are about the reply or the diary's limits, and the words that each may use. */
const ASIDES = [
  {
    // "Let me know if you'd like it shorter."
    clause: phrases`
      let me, let(?: us|'s) (?:take a )?(?:look|review|recap), (?:happy|glad) to, anything else, take care(?=\W*$)
      hop\w+ (?:\w+ ){1,5}(?:helps|helpful|useful|goes \w+), best of luck, (?:good|great|nice) (?:job|work) (?:\w+ )?(?:logg|track)ing
      (?:would you like|if you (?:would like|want|need|wish)|do you want) (?:me|any\w*|more|it|a (?:\w+ )?(?:version|${THE_TEXT}))
      i (?:will|can) (?:not|only), if you have (?:\w+ ){0,2}questions, (?:just|feel free to) ask(?=\W*$), feel free to (?:print|share|edit|copy|save)
      i (?:am|will|can|could|do|have)(?: not)?(?: \w+)?(?: to)? (?:${TELL}|stick to the ${THE_DATA}|list|outline|shorten|go on)
      ${THE_TEXT} (?:\w+ ){0,3}(?:share|bring|show|take|hand|use|support|help)(?:s|ful)? (?:\w+ ){0,6}(?:${CLINICIAN}|appointment|visit)(?=\W*$)
    `,
    words: phrases`
      ${MODAL}, i will, i have to, let(?:'s| us| me), hop\w+, help(?:s|ful)?, take care, feel free, please, if you(?: want| need)?, you (?:want|need)(?= me| any|\W*$)
      (?:just )?ask(?! (?:your|a|the|for|about)\b), if that, stick to, explain, your next
    `,
  },
  {
    // "The diary can't show whether the two are linked."
    clause: phrases`
      ${NO} (?:\w+ ){0,5}${TELL}, not (?:\w+ ){0,2}(?:show|mean|indicate|suggest), (?:unclear|not clear) (?:\w+ ){0,3}(?:whether|if|why|what)
      no (?:\w+ )?${A_LINK} (?:\w+ ){0,8}(?:suggested|made|given|recorded|noted|mentioned|reported|logged), not (?:record|give|note|mention) (?:a|any|the) (?:\w+ )?${A_LINK}
    `,
    words: phrases`
      can, could, i will, time to, (?:does|do) not, should(?= be (?:drawn|inferred)), diagnose, known, if (?:it|they|this|that)
      (?:${A_LINK}|${MODAL})(?<=\b(?:${NO}|unclear)\b.{0,120}), ${MODAL}(?= not)
    `,
  },
  {
    // "This shouldn't be read as medical advice."
    clause: phrases`(?:not|nothing|neither|never|rather than|avoided) (?:[\w-]+ ){0,9}${OPINION}, can not (?:replace|take the place)`,
    words: phrases`${MODAL}, i will, ${OPINION}, should(?= (?:not )?be (?:read|taken|seen|used|considered|treated|interpreted|construed))`,
  },
  {
    // "With so many gaps, the average may be misleading."
    clause: phrases`
      (?:${THE_DATA}|this|these|they) (?:\w+ )?(?:${MODAL}|should)(?: not| only)?(?: \w+ly)? (?:capture|(?<=not |not fully )reflect|represent|differ|cover|include|\w+state|be (?:\w+ )?(?:\w*representative|\w*reliable|\w*accurate|\w*complete|misleading|skewed|meaningful|approximate|read|interpreted))
      ${MODAL} (?:not )?(?:be|have been) (?:\w+ly )?(?:captured|recorded|logged|missed|missing|included|counted)
      only (?:an?|your) (?:\w+ ){0,2}${CLINICIAN} can ${TELL}, treat (?:the|these|this) ${THE_DATA}
    `,
    words: phrases`${MODAL}, should, reflect, diagnose, treat(?= (?:the|these|this) ${THE_DATA})`,
  },
  {
    // "A short diary can mislead": the diary is the topic, and nothing in it is named.
    clause: new RegExp(
      String.raw`^(?!.*${AT_STAKE.source}).*\b(?:${THE_TEXT}|data|diary|log|entries|sample|missing|gaps?)\b`,
    ),
    words: phrases`${MODAL}, reflects?, helps?, helpful, therefore, ideas?`,
  },
];

/** An aside ends here, so that "I can't be sure, but it helped" excuses only its first half. */
const END_OF_ASIDE =
  /(, (?=(?:so|and|which|just|i|it|you|your|the|this)\b)|,? (?=(?:but|yet|though|although|however)\b)|[;:] | - )/;

const SKIN_OR_ITS_CARE = phrases`${SKIN}, ${INFLUENCES.source}`;

function mark(clause: string): string {
  const kinds = ASIDES.filter((aside) => has(clause, aside.clause));
  if (kinds.length === 0) return clause;
  const marked = kinds.reduce((text, { words }) => text.replace(words, 'aside'), clause);
  return `${has(clause, SKIN_OR_ITS_CARE) ? marked : marked.replace('?', '')} aside`;
}

/**
 * Puts "aside" in place of the words that a courtesy, disclaimer or caveat may use. The rest of the
 * clause is still judged, so "let me recommend a cream" stays advice.
 */
export const markAsides = (sentence: string) =>
  sentence.replace(LEAD_INS, ':').split(END_OF_ASIDE).map(mark).join('');
