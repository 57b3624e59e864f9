// What one row or one line of a crew list says of a person.
import { cellOf, type Field, type Table } from '../tables/columns';
import { LIST_LINE_LIMIT } from '../tables/lists';
import type { SourceRow } from '../tables/source';
import type { CrewListField, ReadPerson } from './schemas';

export type Person = Omit<ReadPerson, 'line' | 'role'>;

const ADDRESS = /[^\s<>(),;:"[\]@|]{1,64}@[^\s<>(),;:"[\]@|]{1,190}/g;
const PHONE = /\+?\(?\d[\d ()./-]{5,30}\d/;
const DATE = /\b\d\d?\/\d\d?(?:\/(?:20)?\d\d\b(?![/.-]\d)|\b(?![ /.-]?\d))|\b\d{4}-\d\d-\d\d\b/g;
const SEPARATOR = /[\t,;|•·<>()"[\]–—]| - |: | \/ | {2}/;
const CONTACT_LABEL = /\b(?:mailto|to|b?cc|from|e-?mail|phone|mobile|mob|cell|tel|[emtc])\.?:/gi;
// As a mail program lists a recipient: "Lee, Sam" <sam@example.com>.
const SURNAME_FIRST = /^[\s,;>]{0,9}"?([\p{L}'’-]{1,40}), ([\p{L}'’-]{1,40})"? </u;
export const DEPARTMENT =
  /^(?:audio|sound|lighting|lights|lx|video|backline|rigging|stage|staging|production|management|wardrobe|catering|merch(?:andise)?|security|transport|trucking|band|cast|pyro|sfx|automation|carpentry|set)(?: (?:crew|dept\.?|department|team))?$/i;
const JOB =
  /\b(?:manager|engineer|tech|technician|driver|designer|director|assistant|operator|coordinator|rigger|runner|chef|chief|stagehand|foh|monitors?|ld|tm|pm|sm|guitars?|bass|drums|keys|vocals)\b/i;

export const phoneIn = (text: string): string | undefined => PHONE.exec(text.replace(DATE, '\t'))?.[0];

const headings = (list: string): string[] => list.split('|');
export const FIELDS: Field<CrewListField>[] = [
  {
    name: 'email',
    headings: headings('email|e mail|e mail value|email address|e mail address|mail|courriel|correo|address'),
    holds: (cell) => cell.includes('@'),
    required: true,
  },
  {
    name: 'phone',
    headings: headings(
      'mobile|cell|mobile phone|cell phone|mobile number|phone|phone number|phone value|telephone|tel|telefon|handy|number',
    ),
    holds: (cell) => phoneIn(cell) !== undefined,
  },
  {
    name: 'department',
    headings: headings('department|dept|organization department|team|abteilung'),
    holds: (cell) => DEPARTMENT.test(cell),
  },
  {
    name: 'job',
    headings: headings('role|position|job|job title|title|organization title|function|funktion|poste'),
    holds: (cell) => JOB.test(cell),
  },
  { name: 'lastName', headings: headings('last name|last|surname|family name|nachname') },
  {
    name: 'name',
    headings: headings(
      'first name|first|given name|vorname|full name|name|crew member|crew|person|contact|nom|nombre',
    ),
    holds: (cell) => /^\p{L}[^@\d]+$/u.test(cell),
    required: true,
  },
];

export const addressesIn = (text: string): string[] =>
  (text.match(ADDRESS) ?? []).map((each) => each.replace(/^'|['.]$/g, ''));
const isBlank = (cell: string): boolean => /^(?:[-–?]*|n\/?a|tb[acd]|none)$/i.test(cell);

export function personOfRow(row: SourceRow, { columns }: Table<CrewListField>): Person {
  const cell = (field: CrewListField): string | null => {
    const text = cellOf(row, columns, field).slice(0, LIST_LINE_LIMIT);
    return isBlank(text) ? null : text;
  };
  const [email = cell('email'), ...others] = addressesIn(cell('email') ?? '');
  const written = cell('phone');
  const phone = written && (phoneIn(written.replace(/ \/ |[,;]/, '|'))?.replace(/\//g, ' ') ?? written);
  const whole = [cell('name'), cell('lastName')].filter(Boolean).join(' ');
  const name = whole.replace(/ ?\([^()]*\)/g, '');
  return {
    displayName: name || null,
    email: email?.toLowerCase() ?? null,
    phone,
    department: cell('department'),
    job: cell('job'),
    guesses: [
      others.length > 0 && 'Of several addresses, the first was taken',
      name !== whole && `The name was taken from “${whole}”`,
      phone !== written && `The number was taken from “${written}”`,
    ].filter((guess) => typeof guess === 'string'),
  };
}

function personOfText(text: string): Person {
  const [email] = addressesIn(text);
  const unlabelled = text
    .replace(CONTACT_LABEL, '\t')
    .replace(SURNAME_FIRST, '$2 $1 <')
    .replace(ADDRESS, '\t');
  const phone = phoneIn(unlabelled);
  const words = unlabelled
    .replace(phone ?? '\t', '\t')
    .replace(/^\s*(?:\d+[.)]|[-*])\s/, '')
    .split(SEPARATOR)
    .map((part) => part.replace(/^[\s'-]+|[\s:'-]+$/g, ''))
    .filter(Boolean);
  const department = words.find((part) => DEPARTMENT.test(part));
  const others = words.filter((part) => part !== department);
  const displayName = others.find((part) => !JOB.test(part)) ?? others[0];
  const jobs = others.filter((part) => part !== displayName);
  const isPlain =
    jobs.every((part) => JOB.test(part)) &&
    !JOB.test(displayName ?? '') &&
    !/\b(?:e-?mail|address|phone|contact)\b/i.test(displayName ?? '') &&
    !DEPARTMENT.test(displayName?.split(' ')[0] ?? '') &&
    (displayName ?? '').split(' ').length <= 3;
  return {
    displayName: displayName ?? null,
    email: email?.toLowerCase() ?? null,
    phone: phone?.replace(/\//g, ' ') ?? null,
    department: department ?? null,
    job: jobs.join(', ') || null,
    guesses: isPlain ? [] : ['Nothing says which words are the name and which the role'],
  };
}

/** "Sam Lee <sam@example.com>, Ana Ruiz <ana@example.com>" is two people. */
export function peopleOfLine(line: string): Person[] {
  const ends = [...line.matchAll(ADDRESS)].map(({ 0: address, index }) => index + address.length);
  const cuts = [0, ...ends.slice(0, -1), line.length];
  return cuts.slice(1).map((end, index) => personOfText(line.slice(cuts[index], end)));
}
