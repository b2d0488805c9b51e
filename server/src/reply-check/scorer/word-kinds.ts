import { INGREDIENTS, wordsIn } from '../vocabulary';

/** What only holds a sentence together. "aside" stands where a courtesy or a caveat was. */
export const GRAMMAR = new Set(
  wordsIn(`
    a an the this that these those it its they them their you your yours i me my we he she his her
    is are was were be been being am has have had having do does did will would can could may might
    should and or but nor so yet if as than then when while where whether which who what how because
    though although of in on at to for from with without by into onto out off up down over under
    about after before since until during between through not no never nothing none there here
    also only just still too very all any some something one other another more less most
    s aside , ; :
  `),
);

/** What there is to say about a diary or a photo. A word stands for all its regular forms. */
const KINDS = {
  number: `
    zero two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety
    hundred dozen half third quarter fourth fifth sixth tenth percent once twice mm cm millimetre
    centimetre inch halves x
  `,
  time: `
    day daily week weekday weekend midweek fortnight month year date period phase stretch spell
    streak span hour minute morning afternoon evening night overnight bedtime monday tuesday
    wednesday thursday friday saturday sunday spring summer autumn winter christmas easter early mid
    late first second last final previous prior recent initial subsequent afterwards onwards
    meanwhile throughout occasion consecutive interval duration timeline timeframe timing outset
    current ongoing thereafter beforehand ago halfway partway midway episode already past calendar
    continuous persistent transient recurring nocturnal nighttime daytime lull
  `,
  amount: `
    few several many much both each every either neither single couple pair handful majority
    minority numerous multiple various whole entire full complete total overall partial least little
    lot bit slight somewhat fairly quite rather relative approximate almost nearly exact mostly
    mainly largely broadly generally often frequent infrequent occasional rare seldom sometimes
    always regular consistent usual common respective altogether remainder additional extra except
    besides otherwise however whereas including per apart together again instead such else own
    noticeable notable marginal modest moderate minor main gradual predominantly particularly
    especially barely hardly enough sporadic intermittent considerable substantial versus vs alone
    lone bulk typical despite according comparatively combined dominant major significant smattering
    key unusual certainly basic extreme everything anything
  `,
  diary: `
    diary journal entry note tag record log score rating average avg mean median figure number count
    tally data statistic stat summary overview recap report information observation comment remark
    word list scale point level range trend pattern comparison difference variation gap blank
    missing unlogged unrecorded untagged unscored value percentage proportion frequency severity
    intensity midpoint maximum minimum baseline category item topic theme subject coverage detail
    self user patient person estimate reading index description highlight sample text snapshot event
    chart graph rundown breakdown digest headline fact reference impression subjective descriptive
    factual incomplete thorough adherence completion order direction sequence complaint question
    variability addition removal application
  `,
  recording: `
    logged recorded noted tagged listed scored rated averaged write wrote written say said mention
    describe document track flag tick select enter state name ask wonder quote refer jot capture
    include contain cover show shown appear feature occur summarise summarize compare calculate base
    provide share read notice observe register complete omit miss skip fill list comprise consist
    measure review attach generate conclude supply specify represent identify indicate depict reveal
    exhibit dominate outnumber exceed differ involve lack thought blame suspect choose chose pick assign
  `,
  change: `
    start begin began begun stop end finish add introduce discontinue pause resume switch swap
    replace remove continue remain stay use apply rise rose risen fall fell fallen drop dip climb
    peak spike increase decrease decline fluctuate vary change shift improve improvement worsen ease
    settle follow precede overlap coincide accompany unchanged reach return commence open close
    experience feel felt hover drift swing swung plateau upward downward reduction initiate cease
    withdraw withdrawn quit restart join enter tried diminish lessen taper emerge predate outlast
    maintain become became approach transition
  `,
  degree: `
    high low calm intense mild severe quiet steady stable similar same different equal mixed good
    bad better worse best worst hard difficult tough easy short long brief new constant variable
    comparable identical great strong poor middling uneventful uncomfortable troublesome positive
    negative neutral
  `,
  body: `
    skin face facial forehead temple brow eyebrow eye eyelid lash eyelash nose nostril bridge cheek
    cheekbone lip mouth chin jaw jawline ear earlobe scalp hair hairline parting fringe beard
    stubble moustache sideburn head neck nape throat collarbone shoulder blade chest breast back
    spine rib stomach abdomen belly navel waist hip torso arm armpit underarm forearm elbow wrist
    hand palm finger fingertip thumb knuckle nail cuticle leg thigh knee shin calf ankle foot feet
    heel sole toe joint body complexion pore crease fold vein vessel crook flank groin buttock
    instep
  `,
  sign: `
    spot bump mark patch dot speck fleck freckle mole scar scab crust crack split flake scaling peel
    redness dryness swelling blotch blemish pimple whitehead blackhead blister lump welt rash lesion
    dent pit indentation wrinkle line streak scratch bruise itch sting burn flush flare breakout
    symptom sore pain painful tender tightness discomfort irritation bleed ooze weep discolouration
    discoloration pigmentation sensation
  `,
  look: `
    red pink brown white yellow purple violet blue green grey gray black orange tan beige silver
    golden rosy crimson dusky pale dark deep faint dull colour color tone tint tinge hue shade dry
    oily greasy moist wet shiny shine sheen glossy matte rough smooth coarse fine thick thin raised
    flat swollen puffy scaly flaky bumpy patchy blotchy itchy mottled speckled leathery tight broken
    intact even uneven uniform irregular round oval circular ring dome curve straight jagged ragged
    shape size small tiny large big wide width broad narrow shallow length diameter pinhead pinpoint
    coin pea texture surface outline border rim margin defined distinct diffuse dense sparse cluster
    group scatter spread concentrate distribute isolated separate symmetrical prominent pronounced
    subtle obvious appearance band row strip clear plain individual chapped inflamed raw damp ashy
    velvety crinkled pebbled sandpapery waxy salmon flesh maroon halo thread network triangle ridge
    scalloped pinprick lentil thumbprint apparent evident unremarkable true thicken redden darken
    deepen soften flatten brighten
  `,
  place: `
    left right upper top bottom front side inner outer inside outside centre center central middle
    edge corner tip area region part section portion zone position location locate above below
    beneath underneath behind beside near nearby next adjacent around across along alongside among
    against within towards toward beyond elsewhere surround extend sit sat lie lying lay run ran
    rest away far opposite horizontal vertical diagonal present absent place aspect cross branch
    merge encircle occupy confine wrap touch parallel disappear spare somewhere
  `,
  photo: `
    photo photograph image picture shot selfie closeup frame crop camera lens flash lighting light
    lit daylight sunlight lamp window indoor outdoor overhead natural artificial bright dim soft
    warm cool harsh direct shadow glare reflection cast contrast exposure overexposed underexposed
    backlit illuminate focus sharp crisp blur blurry fuzzy grainy noise noisy pixelated resolution
    quality clarity angle tilt profile view distance zoom background foreground motion movement
    filter visible visibility see seen look hide hidden obscure block obstruct unobstructed useful
    usable suitable adequate sufficient acceptable accurate reasonable limit judge assess
    distinguish discern well illumination lamplight fluorescent backdrop silhouette hazy fogged
    smudged distorted oversaturated compression enlarge depth visual readable recognisable
    discernible unclear reliable informative excellent exaggerate distract inspect expose screenshot
    cluttered overcast
  `,
  thing: `
    sleeve collar cuff shirt jumper clothing clothes fabric sock shoe strap watch bracelet necklace
    earring jewellery glasses hat scarf headband plaster bandage tattoo ruler towel sheet blanket
    pillow bed sofa chair table desk shelf sink mirror wall tile floor carpet ceiling curtain room
    bathroom kitchen bottle tube jar label phone screen paper object basin keyboard mug box
  `,
  care: `
    ${INGREDIENTS.join(' ')} product routine treatment medication medicine cream gel ointment serum
    cleanser lotion balm toner soap shampoo scrub moisturiser moisturizer sunscreen spf steroid
    antibiotic antihistamine tablet pill injection dose acid peroxide vitamin makeup concealer mask
    prescription meds regimen therapy topical
  `,
  life: `
    stress stressful sleep slept exam deadline weather humidity humid uv sun heat cold wind diet
    food dairy milk sugar chocolate wine alcohol coffee curry spicy water shower bath swim exercise
    gym sweat wool fragrance detergent chlorine pollen dust shave wash holiday travel trip cycle
    menstrual menstruation luteal follicular ovulation workout laundry sleepless school flight drink
    drank ate
  `,
  clinic: `doctor gp dermatologist pharmacist nurse clinician specialist appointment visit`,
};

const ENDINGS = ['s', 'es', 'ed', 'ing', 'er', 'est', 'ly', 'ness', 'ish'];

/** Every regular spelling, among many that no reply will hold. */
function formsOf(word: string): string[] {
  const roots = [word, word.replace(/e$/, ''), word.replace(/y$/, 'i'), word + word.slice(-1)];
  return roots.flatMap((root) => ENDINGS.map((ending) => root + ending));
}

const LISTED = Object.entries(KINDS).flatMap(([kind, list]) =>
  wordsIn(list).map((word) => [word, kind] as const),
);

/** A word that is missing here is one that observation has no need of. */
export const WORD_KINDS = new Map([
  ...LISTED.flatMap(([word, kind]) => formsOf(word).map((form) => [form, kind] as const)).reverse(),
  ...LISTED,
]);
