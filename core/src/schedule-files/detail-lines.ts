import { DETAIL_LABEL_LIMIT } from '../details/schemas';
import { fold } from '../fold';
import { splitLine } from '../typed-time/line';
import type { FoundDetail } from './schemas';

const ABOUT_THE_DAY =
  'wi.?fi|wlan|internet|network|ssid|password|hotels?|motel|hostel|lodging|accommodation|parking|car park|' +
  'hospital|urgent care|pharmacy|contacts?|promoter|driver|runner|manager|rep|phone|tel|cell|mobile|e.?mail|' +
  'venue|address|capacity|weather|laundry|showers?|(?:door|gate|dock) code';
// With a time these are items, as in "Dinner: from 6pm".
const ALSO_AN_ITEM =
  'catering|breakfast|lunch|dinner|meals?|food|security|merch|dressing rooms?|power|notes?';
const NAMES_A_SUBJECT = new RegExp(`\\b(?:${ABOUT_THE_DAY})\\b`);
const NAMES_EITHER = new RegExp(`\\b(?:${ABOUT_THE_DAY}|${ALSO_AN_ITEM})\\b`);
const OWNER = '(?:(?:tour|production|stage|house|venue|local|bus|truck|crew|band|day|key|nearest|guest) )?';
const OPENS_ON_A_SUBJECT = new RegExp(`^(${OWNER}(?:${ABOUT_THE_DAY}))\\b[ ,:=\\u2010-\\u2015-]*(.*)`, 'i');
const AN_OCCASION =
  /\b(?:call|meeting|briefing|pick.?up|depart\w*|leaves?|arriv\w*|run|transfer|walk\w*|to)\b/;
const LABELLED = /^([^:\d][^:]{0,59}?)(?:: ?| [-\u2010-\u2015] )(.+)$/;
export const HOTEL_HOURS = /\bcheck.?(?:in|out)\b/i;
const NOT_YET_TIMED = /\b(?:tbc|tba|tbd)\b/i;
const PHONE_OR_MAIL = /(?:\d[ ().-]{0,2}){7}|\w@[\w-]+\.\w/;
// A date, or a start and an end such as "2200 2330", has as many digits as a phone number.
const NOT_A_PHONE =
  /\d{4}-\d\d-\d\d|\d[.-]\d\d?[.-]\d{4}|(?:^|[^\d ] )[0-2]\d[0-5][05] [0-2]\d[0-5][05](?! ?\d)/;
const NEVER_A_TIME = /wi.?fi|wlan|password|ssid|code/i;

export const hasTime = (text: string): boolean => splitLine(text)?.onlyDigits === false;

/** Beside "Promoter", 830-1200 is a number to ring and not a range. */
function isOnlyAPhone(text: string): boolean {
  const rest = text.replace(/\b\d{3}-\d{4}\b/, '');
  return rest !== text && !hasTime(rest);
}

function opensOnTime(text: string): boolean {
  const split = splitLine(text);
  return split?.onlyDigits === false && split.rest === split.after;
}

/** The label of a line that only heads details, as `HOTEL` and `Contacts:` do. */
export function detailHeadedBy(text: string): string | null {
  const [, label, rest] = OPENS_ON_A_SUBJECT.exec(text) ?? [];
  return label && /^(?:|info|information|details):?$/i.test(rest ?? '') ? label : null;
}

/** The subject of a heading or a labelled line, such as `hotel` for `HOTEL` and for `Hotel: The Larch`. */
export function subjectOpening(text: string): string | null {
  const [heading = ''] = text.split(':');
  return detailHeadedBy(heading)?.toLowerCase() ?? null;
}

/** Whether a line carries on the detail above it, though it has a time or a label of its own. */
export const carriesOn = (text: string): boolean =>
  /^(?:check.?(?:in|out)|password|pass|pw|network|ssid|address|phone|tel|e.?mail|conf\w*)\b/i.test(text);

/** Any line as a detail, under its own label if it has one. */
export function asDetail(text: string): FoundDetail {
  const [, label, rest] = LABELLED.exec(text) ?? [];
  if (label && rest && !/\d$/.test(label)) return { label: label.trim(), text: rest };
  const [, subject, about] = OPENS_ON_A_SUBJECT.exec(text) ?? [];
  if (subject && about) return { label: subject, text: about };
  return { label: HOTEL_HOURS.test(text) ? 'Hotel' : PHONE_OR_MAIL.test(text) ? 'Contact' : 'Note', text };
}

/** A line about the day and not in its order: `Hotel: The Larch, check-out 11am`, but not `Hotel lobby: 9am`. */
export function detailIn(text: string): FoundDetail | null {
  if (opensOnTime(text)) return null;
  const detail = asDetail(text);
  const isLabelled = detail.text !== text;
  const label = isLabelled ? fold(detail.label.slice(0, DETAIL_LABEL_LIMIT)) : '';
  if (NAMES_A_SUBJECT.test(label) && (NEVER_A_TIME.test(label) || isOnlyAPhone(text))) return detail;
  if (!hasTime(text)) {
    if (PHONE_OR_MAIL.test(text) && !NOT_A_PHONE.test(text)) return detail;
    const awaitsTime = NOT_YET_TIMED.test(text) && (!NAMES_A_SUBJECT.test(label) || !LABELLED.test(text));
    const isOccasion = AN_OCCASION.test(LABELLED.test(text) ? label : text.toLowerCase());
    const isLoneHour = /^\d\d?$/.test(detail.text);
    return NAMES_EITHER.test(label) && !awaitsTime && !isOccasion && !isLoneHour ? detail : null;
  }
  if (
    /^(?:late |room )?check.?out\b/i.test(text) ||
    (HOTEL_HOURS.test(text) && /^(?:\S+ ){0,3}[hm]otel\b/i.test(text))
  )
    return detail;
  const isAbout =
    LABELLED.test(text) && !/\d$/.test(LABELLED.exec(text)?.[1] ?? '') && NAMES_A_SUBJECT.test(label);
  return isAbout && !AN_OCCASION.test(label) && !opensOnTime(detail.text) ? detail : null;
}
