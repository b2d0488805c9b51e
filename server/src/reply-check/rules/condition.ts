import { phrases } from '../phrases';

/** Rarer names need no listing: a word outside everyday English is withheld anyway. */
export const CONDITION_NAMES = phrases`
  acne\w*, eczema\w*, rosacea, psoria\w+, \w{3,}itis, (?!diagn)\w{3,}[oa]sis, \w{4,}omas?, lupus
  cancer\w*, tumou?rs?, malignan\w+, benign, herpes, shingles, hives, warts?, scabies, ringworm
  leprosy, syphilis, gangrene, jaundice, lice, lichen, bunions?, callus\w*, a corn
  carbuncles?, chilblains?, stye?, cellulite, o?edema, \w*pox, scurvy, pellagra, staph\w*, strep\w*, varicose, septic, wen, yaws, scrofula
  bed ?(?:sore|bug)s?, chiggers?, contusions?, \w+a?emia, neuralgia, atroph\w+, pathogen\w*, systemic, endocrine, menopausal, sebaceous, (?:photo|hyper)sensitiv\w+
  measles, chicken ?pox, impetigo, thrush, dandruff, cold ?sores?, boils?, cyst\w*, abscess\w*, ulcer\w*
  infect\w+, infest\w+, allerg\w+, intoleran\w+, fung\w+, bacteri\w+, viral, virus\w*, yeast, mites?
  bites, (?:insect|bug|tick|mosquito) bite, sunburn\w*, (?:a|chemical|razor|wind) ?burn, skin tags?, (?:age|liver|sun) spots?, frostbite
  (?:nettle|butterfly|heat|shaving|nappy|drug|sweat) ?rash, prickly heat, athlete's foot, ingrown, sun damage\w*
  hormon\w+, atopic, perioral, seborrh\w+, comedonal, inflammatory, \w*immune, chronic, thyroid
  diabet\w+, insulin, pcos, deficien\w+, imbalance, purg\w+, withdrawal, rebound, dehydrat\w+, over-?exfoliat\w+
  barrier(?! (?:cream|balm)), diseases?, disorders?, syndromes?, conditions?(?! (?:was|were|such|tracked)\b|:)
  reactions?, sensiti[sz]\w+, (?:sensitiv\w+|resistan\w+|tolerance) to, \w+ sensitivity, \w*-?prone
`;

/** "A dark point at its centre", where "the dates point at the serum" is a verdict. */
const A_POINT = String.raw`(?<=\b(?:a|one|(?:low|high)(?:est)?|tiny|small|dark|black|white|red|yellow) )point at`;
/** "3 more lines didn't fit." */
const NO_ROOM = String.raw`(?<=\blines? did not )fit\W*$`;

/** Saying what something is, resembles or means, and whether it matters. */
export const VERDICTS = phrases`
  diagnos\w+, (?:look|sound|seem|read|behave|act)\w* (?:\w+ ){0,3}?(?:like|as if|as though)
  resembl\w+, reminiscent, consistent with(?! (?:your|logging|the (?:rest|previous|first|earlier))), compatible with, in keeping with, suggest\w*
  indicat(?:es?|ed|ing|ive|ions?), (?<!finger )(?!${A_POINT})point(?:s|ed|ing)? (?:to|towards?|at)(?! \d), hint(?:s|ing)? at
  impl(?:y|ies|ying), signs?(?! on), signal\w*, symptoms? of, evidence, (?:typical|characteristic) (?:of|for)
  classic\w*, textbook, hallmarks?, tell-?tale, emblematic, betoken\w*, bespeak\w*, (?:a|mild) (?:case|form) of, known as, so-called
  (?:is|are) (?:\w+ )?called, (?:is|are) (?:an? )?(?:well[ -])?(?:known|recogni[sz]ed), would call, (?:doctors|dermatologists|people) (?:\w+ )?(?:call|see|know|recogni[sz]e), rul\w+ out, (?!${NO_ROOM})fits?(?! in)
  (?:often|commonly|usually|typically|frequently) (?:seen|found|associated), (?:kind|sort|type) (?:\w+ ){0,3}seen
  (?<!^(?:the|this) (?:photo(?:graph)?|image|picture|shot) )suffer\w*, dealing with, underlying, suspect\w*, suspicio\w+, you (?:\w+ )?have (?:sensitive|oily|dry|combination|reactive)
  harmless, serious, sinister, dangerous, alarm\w*, worr\w+, concern\w*, reassur\w+, \w*healthy
  (?:ab)?normal(?! routine), (?<!there )(?:is|are) (?!more|most|less|the|a |some)(?:\w+ )?(?:common|typical|natural|fine|safe|unusual), risks?
  grade \w+, stage \d, no big deal, red flags?, contagious, under control, remission, cured?, probabl\w+, possibly, presumably
  perhaps, maybe, apparently, evidently, no doubt, (?:is|seems) (?:\w+ )?possible that, my guess
  (?:i|we) (?:\w+ )?(?:think|believe|guess|reckon|bet|wonder|feel)
`;
