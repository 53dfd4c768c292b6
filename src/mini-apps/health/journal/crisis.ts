import { foldText } from '@/lib/text';

const SELF_HARM_PATTERN =
  /suicid|self[- ]?harm|(kill|hurt|harm|cut)(t?ing)? myself|end(ing)? (my life|it all)|wan(t to|na) die|better off dead|(no reason|don.?t want) to (live|be alive)|suizid|selbstmord|selbstverletz|mich (\w+ )?(umbringen|umzubringen|ritzen|verletzen)|ritze mich|nicht mehr leben|will sterben|das leben (zu )?nehmen/;

/** Runs on the phone, in English and German, so that the pointer to help needs no request. */
export function mentionsSelfHarm(text: string): boolean {
  return SELF_HARM_PATTERN.test(foldText(text));
}
