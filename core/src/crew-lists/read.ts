import { fold } from '../fold';
import { cellOf, positionOf, readTable, type Field, type Table } from '../tables/columns';
import {
  LIST_LINE_LIMIT,
  readColumns,
  shownAs,
  tidyRows,
  type ListPreview,
  type ListQuery,
  type SourceLine,
} from '../tables/lists';
import { tidy, type SourceRow, type Tab } from '../tables/source';
import type { OnRoster } from './check';
import type { CrewListField, ReadPerson } from './schemas';

type Person = Omit<ReadPerson, 'line' | 'role'>;

/** Room for the recipients of a mail, which come on one line. */
const LONGEST_LINE = 10_000;
const ADDRESS = /[^\s<>(),;:"[\]@|]{1,64}@[^\s<>(),;:"[\]@|]{1,190}/g;
const PHONE = /\+?\(?\d[\d ()./-]{5,30}\d/;
const SEPARATOR = /[\t,;|•·<>()"[\]–—]| - |: | \/ | {2}/;
const CONTACT_LABEL = /\b(?:mailto|e-?mail|phone|mobile|mob|cell|tel|[emtc])\.?:/gi;
const DEPARTMENT =
  /^(?:audio|sound|lighting|lights|lx|video|backline|rigging|stage|staging|production|management|wardrobe|catering|merch(?:andise)?|security|transport|trucking|band|cast|pyro|sfx|automation|carpentry|set)(?: (?:crew|dept\.?|department|team))?$/i;
const JOB =
  /\b(?:manager|engineer|tech|technician|driver|designer|director|assistant|operator|coordinator|rigger|runner|chef|chief|stagehand|foh|monitors?|ld|tm|pm|sm|guitars?|bass|drums|keys|vocals)\b/i;

const headings = (list: string): string[] => list.split('|');
const FIELDS: Field<CrewListField>[] = [
  {
    name: 'email',
    headings: headings('email|e mail|email address|e mail address|mail|courriel|correo|address'),
    holds: (cell) => cell.includes('@'),
    required: true,
  },
  {
    name: 'phone',
    headings: headings(
      'mobile|cell|mobile phone|cell phone|mobile number|phone|phone number|telephone|tel|telefon|handy|number',
    ),
    holds: (cell) => PHONE.test(cell),
  },
  {
    name: 'department',
    headings: headings('department|dept|team|abteilung'),
    holds: (cell) => DEPARTMENT.test(cell),
  },
  {
    name: 'job',
    headings: headings('role|position|job|job title|title|function|funktion|poste'),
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

const addressesIn = (text: string): string[] =>
  (text.match(ADDRESS) ?? []).map((each) => each.replace(/^'|['.]$/g, ''));
const isBlank = (cell: string): boolean => /^(?:[-–?]*|n\/?a|tb[acd]|none)$/i.test(cell);

function personOfRow(row: SourceRow, { columns }: Table<CrewListField>): Person {
  const cell = (field: CrewListField): string | null => {
    const text = cellOf(row, columns, field).slice(0, LIST_LINE_LIMIT);
    return isBlank(text) ? null : text;
  };
  const [email = cell('email'), ...others] = addressesIn(cell('email') ?? '');
  const written = cell('phone');
  const phone =
    written && (PHONE.exec(written.replace(/ \/ |[,;]/, '|'))?.[0].replace(/\//g, ' ') ?? written);
  return {
    displayName: [cell('name'), cell('lastName')].filter(Boolean).join(' ') || null,
    email: email?.toLowerCase() ?? null,
    phone,
    department: cell('department'),
    job: cell('job'),
    guesses: [
      others.length > 0 && 'Of several addresses, the first was taken',
      phone !== written && `The number was taken from “${written}”`,
    ].filter((guess) => typeof guess === 'string'),
  };
}

function personOfText(text: string): Person {
  const [email] = addressesIn(text);
  const unlabelled = text.replace(CONTACT_LABEL, '\t').replace(ADDRESS, '\t');
  const phone = PHONE.exec(unlabelled)?.[0];
  const words = unlabelled
    .replace(PHONE, '\t')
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
function peopleOfLine(line: string): Person[] {
  const ends = [...line.matchAll(ADDRESS)].map(({ 0: address, index }) => index + address.length);
  const cuts = [0, ...ends.slice(0, -1), line.length];
  return cuts.slice(1).map((end, index) => personOfText(line.slice(cuts[index], end)));
}

/** Proposes a person for each line. A department on a line of its own is that of the people under it. */
export function readCrewList(
  tab: Tab,
  roster: readonly OnRoster[],
  query: ListQuery = {},
): Pick<ListPreview, 'source' | 'table'> & { people: ReadPerson[] } {
  const rows = tidyRows(tab);
  const table = readTable(rows, FIELDS, readColumns(query.columns));
  const contacts = rows.filter(({ cells }) => cells.some((cell) => cell.includes('@')));
  const emailColumn = positionOf(table.columns, 'email');
  const isEven =
    contacts.length > 0 && contacts.every(({ cells }) => /^[^\s<]+@\S+$/.test(cells[emailColumn] ?? ''));
  const isDivided = tab.name !== undefined || tab.lines.some((line) => line.includes('\t'));
  const isTable = query.columns !== undefined || table.header !== null || (isEven && isDivided);
  const lines = isTable
    ? rows.filter((row) => row !== table.header)
    : tab.lines.map((line, index) => ({
        line: index + 1,
        cells: line
          .split(/\t|\s\s/)
          .map(tidy)
          .filter(Boolean),
      }));

  const names = new Set(roster.map(({ displayName }) => fold(displayName)));
  const people: ReadPerson[] = [];
  let heading: string | undefined;
  const source = lines.flatMap((row): SourceLine[] => {
    const line = { line: row.line, text: shownAs(row), leftOut: null };
    const text = row.cells.join('\t');
    if (!line.text) return [];
    if (text.length > LONGEST_LINE) return [{ ...line, leftOut: 'It is too long to be read' }];
    const title = line.text.replace(/:$/, '');
    if (DEPARTMENT.test(title)) {
      heading = title;
      return [{ ...line, isHeading: true }];
    }
    const isAbove = row.line < (table.header?.line ?? 0);
    const found = (isTable ? [personOfRow(row, table)] : peopleOfLine(text)).filter(
      ({ email, phone, displayName, job }) =>
        email || (displayName && (phone || (isTable && job) || names.has(fold(displayName)))),
    );
    if (isAbove || found.length === 0) {
      // It may head another department, which the people below would then be wrongly put in.
      heading = undefined;
      return [
        {
          ...line,
          leftOut: isAbove ? 'It is above the headings' : 'It has no email address or phone number',
        },
      ];
    }
    for (const person of found) {
      const headed = heading &&
        !person.department && {
          department: heading,
          guesses: [...person.guesses, `The department is the heading above`],
        };
      people.push({ ...person, ...headed, line: row.line, role: 'crew' });
    }
    return [line];
  });
  return { people, source, table: isTable ? { columns: table.columns, key: table.key } : null };
}
