// What a detail's text offers beside being read: numbers to call, a password to copy and an address to find.
import { kindOfLabel, type DetailKind } from './kinds';
import type { Detail } from './schemas';

type Written = Pick<Detail, 'label' | 'text'>;

const DIGIT_RUN = /\+?\(?\d[\d ().\u00a0\u2010-\u2013-]{5,22}\d/g;
/** Dates, spans of time and ZIP+4 codes. */
const NOT_A_PHONE =
  /^(\d{4}-\d\d-\d\d|\d\d?[.-]\d\d?[.-]\d{4}|\d\d?\.\d\d ?\D ?\d\d?\.\d\d|[0-2]\d[0-5][05] ?[\u2013-] ?[0-2]\d[0-5][05]|\d{5}-\d{4})( |$)/;
const REFERENCE =
  /\b(conf|confirmation|ref|reference|booking|reservation|code|pin|password|account|rooms?)\b/i;
const ENDS_IN_REFERENCE = new RegExp(`${REFERENCE.source}\\W{0,3}(no|number|is)?\\W{0,3}$`, 'i');
const LEAST_DIGITS = 7;
const MOST_DIGITS = 15;
/** Fewer digits than this, with nothing between them, are more often a reference. */
const LEAST_UNGROUPED_DIGITS = 10;

function phonesInLine(line: string): string[] {
  return [...line.matchAll(DIGIT_RUN)].flatMap(({ 0: run, index }) => {
    const digits = run.replace(/\D/g, '').length;
    const before = line.slice(Math.max(0, index - 30), index);
    const isPhone =
      digits >= (digits === run.length ? LEAST_UNGROUPED_DIGITS : LEAST_DIGITS) &&
      digits <= MOST_DIGITS &&
      !NOT_A_PHONE.test(run) &&
      !/[\w/=]$/.test(before) &&
      !ENDS_IN_REFERENCE.test(before);
    return isPhone ? [run.includes(')') ? run : run.replace('(', '')] : [];
  });
}

/** As they were typed. A Wi-Fi password or a booking reference is not one. */
export function phonesIn({ label, text }: Written): string[] {
  return kindOfLabel(label) === 'wifi' ? [] : [...new Set(text.split('\n').flatMap(phonesInLine))];
}

/** Its text, with a word in place of each number. */
export function withoutPhones(written: Written): string {
  return phonesIn(written)
    .sort((a, b) => b.length - a.length)
    .reduce((text, phone) => text.replaceAll(phone, '[number hidden]'), written.text);
}

/** What a phone dials. The (0) of "+44 (0)20" is for calls inside the country. */
export function dialled(phone: string): string {
  return (phone.startsWith('+') ? phone.replace('(0)', '') : phone).replace(/[^\d+]/g, '');
}

/** The rest of the line after "Password:". */
export function passwordIn({ text }: Pick<Written, 'text'>): string | undefined {
  return /\b(?:password|pass|pw) ?[:=] *(\S.*)/i.exec(text)?.[1]?.trim();
}

const PLACES: DetailKind[] = ['hotel', 'hospital'];
const STREETS = [
  /\b\d{1,5}[a-z]?,? ([\p{L}\d.'’-]+ ){0,4}(st|street|ave|avenue|rd|road|blvd|boulevard|dr|drive|ln|lane|way|pl|place|plaza|pkwy|parkway|hwy|highway|sq|square|broadway|rue|quai)\b/iu,
  /(stra(ss|ß)e|str\.|platz|weg|allee|damm|straat|gracht|gatan|gade|\b(calle|via|rua) \D{2,30}) ?\d{1,4}\b/i,
];
const POSTCODE = /\b(\d{4,5}|[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d])\b/;
const EDGE = ' \t,;:·|-';

/** A line up to its first phone number or reference, which no maps app should be given. */
function placeIn(line: string): string {
  const stops = [
    ...phonesInLine(line).map((phone) => line.indexOf(phone)),
    line.search(REFERENCE),
    line.search(/\b(tel|phone|check.?(in|out))\b/i),
  ];
  let end = Math.min(line.length, ...stops.filter((index) => index >= 0));
  while (end > 0 && EDGE.includes(line.charAt(end - 1))) end -= 1;
  return line.slice(0, end).trim();
}

/**
 * The line with a street in it, and the next if that has a postcode. A hotel or hospital without a street is
 * looked for by its first line and the day's city.
 */
export function addressIn({ label, text }: Written, city?: string | null): string | undefined {
  const lines = text.split('\n').map(placeIn);
  const at = lines.findIndex((line) => STREETS.some((street) => street.test(line)));
  if (at < 0 && !PLACES.includes(kindOfLabel(label))) return undefined;
  const [place, next = ''] = lines.slice(Math.max(0, at));
  if (!place) return undefined;
  if (POSTCODE.test(next)) return `${place}, ${next}`;
  return city && !place.includes(',') && !place.includes(city) ? `${place}, ${city}` : place;
}
