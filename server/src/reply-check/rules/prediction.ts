import { phrases } from '../phrases';

/** "The period takes in three months." */
const SPANS = String.raw`(?<=\b(?:period|average|summary|report|diary|record|range) )takes in `;

export const PREDICTIONS = phrases`
  will, shall, (?:is|are) (?:\w+ )?(?:going|about|set|sure) to, gonna, (?:un)?likel\w+, expect\w*
  anticipat\w+, predict\w*, forecast\w*, project(?:ed|ion), prognos\w+, outlook, trajectory, bodes?, augur\w*, omen, porten\w+, presag\w+, foreshadow\w*
  on (?:track|course|the mend|the way|its way|your way|the horizon|the cards), bound to, looks? set, poised
  head(?:ed|ing) (?:for|to|towards?|in), right (?:direction|track|path), promis(?:es|ing), first of many, with (?:continued|regular|further) use, hope\w*, optimis\w+
  chances?, odds, (?<!as )soon(?! after), eventually, in time, before long, (?:at|on) (?:this|that|the current) (?:rate|pace|trend)
  (?<!the )next (?:few|week|month|year|time|cycle|winter|summer|spring|autumn), your next
  the next flare, (?:over|in|within) the next (?:few|couple), (?<!light(?:ing)? )(?:is|are) coming, (?:coming|upcoming) (?:\w+ )?(?:days|weeks|months|winter|summer)
  ahead(?! of), to come, future, from (?:here|now), going forward, look forward, long[ -](?:term|run)(?! (?:trend|pattern|average))
  (?:round|around|turn\w*) (?:the|a) corner(?! of), within reach, in sight, behind you, worst (?:is|has) (?:\w+ )?(?:over|past|passed)
  (?:days|weeks|months) away, (?:not )?far off, shaping up, (?:only|just) a phase, another (?:few )?(?:month|week)s? (?:of|and|or|like)
  temporary, permanent\w*, matter of time, early days, (?!${SPANS})takes? (?:\w+ ){0,5}(?:weeks|months|time)
  if (?:this|that|these|things|the (?:trend|pattern)), (?:on (?:its|their) own|by itself)
  (?:usually|typically|normally|generally|often|commonly|tends? to) (?:\w+ )?(?:fade|clear|settle|heal|pass|improve|resolve|return|ease|get|go|come|take|last|worsen|flare|peak|wear|subside|stop|disappear)e?s?
  (?<!(?:was|were|you|[,])\s)(?:typically|usually|normally) (?!\w+(?:ed|er)\b|\d|[aio]n |at |a |the |around|between|after|before|fell|rose|came|sat)\w+
  (?:is|are) (?:nearly|almost) (?:gone|over|healed), (?:is|are) due(?! to (?:the|an?)\b), here to stay, another (?:flare(?:-up)?|breakout) is, (?:is|are) (?:the )?next(?! to| most), gets (?:easier|better|worse) (?:after|with|over|before)
  (?:most|many|some) (?:people|users|patients)
`;
