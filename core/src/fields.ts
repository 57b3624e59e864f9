import { z } from 'zod';
import { isKnownZone } from './time/zones';

export const NAME_LIMIT = 120;
const NOTE_LIMIT = 5_000;

// PostgreSQL cannot store NUL, and neither store keeps half of a surrogate pair.
const STORABLE = /^[^\0\uD800-\uDFFF]*$/u;
const ONE_LINE = /^[^\r\n]*$/;

export function storableText(label: string, limit: number): z.ZodString {
  // Worded only when needed, since a phone takes a while to load its number formats.
  const tooLong = (): string => `${label} can be at most ${limit.toLocaleString('en-US')} characters`;
  return z
    .string(`${label} is required`)
    .trim()
    .max(limit, { error: tooLong })
    .refine((text) => STORABLE.test(text), `${label} has a character that cannot be saved`);
}

/** Required text of any number of lines. */
export function paragraph(label: string, limit: number = NOTE_LIMIT): z.ZodString {
  return storableText(label, limit).min(1, `${label} is required`);
}

/** Required text on one line. */
export function line(label: string, limit: number = NAME_LIMIT): z.ZodString {
  return paragraph(label, limit).regex(ONE_LINE, `${label} must be on one line`);
}

type OptionalText = z.ZodOptional<z.ZodNullable<z.ZodString>>;

/** Left out means unchanged; null or blank means none, and blank is parsed to null. */
export function optionalParagraph(label: string, limit: number = NOTE_LIMIT): OptionalText {
  return blankAsNull(storableText(label, limit));
}

export function optionalLine(label: string, limit: number = NAME_LIMIT): OptionalText {
  return blankAsNull(storableText(label, limit).regex(ONE_LINE, `${label} must be on one line`));
}

function blankAsNull(text: z.ZodString): OptionalText {
  return text
    .nullable()
    .overwrite((value) => value || null)
    .optional();
}

/** Any string is a possible id, so that an unknown one is a 404 whatever it looks like. */
export const id = z
  .string()
  .min(1)
  .max(64)
  .regex(/^[\w-]+$/, 'That is not an id');
export const idParams = z.object({ id });

/** Names one write, so that sending it again after a lost answer makes no second record. */
export const clientId = z.uuid('clientId must be a UUID');

const SUPPORTED_YEAR = /^(19[7-9]\d|2[01]\d\d)-/;
const YEAR_MESSAGE = 'The year must be from 1970 to 2199';

export const calendarDate = z.iso.date('Enter a date as YYYY-MM-DD').regex(SUPPORTED_YEAR, YEAR_MESSAGE);

/** Any ISO 8601 instant, parsed to UTC with milliseconds so that stored ones sort as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true, error: 'Enter a time in ISO 8601, such as 2027-03-12T14:00:00Z' })
  .regex(SUPPORTED_YEAR, YEAR_MESSAGE)
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString()));

export const timeZone = z
  .string('Choose a time zone')
  .max(64)
  .refine(isKnownZone, 'Choose a time zone, such as America/Chicago');

export const phone = optionalLine('Phone', 40).refine(
  (typed) => !typed || /^\+?[\d\s().-]{3,}$/.test(typed),
  'Enter a phone number, such as +1 312 555 0142',
);

export const email = z
  .string('Enter your email address')
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long')
  .regex(z.regexes.email, 'Enter an email address, such as sam@example.com');
