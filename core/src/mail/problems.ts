import { z } from 'zod';
import { listNames } from '../list-names';

/** Mail that could not be sent for this long is no longer news, and neither is its failure. */
export const MAIL_KEPT_HOURS = 48;

const problemKind = z.enum([
  // The mail server could not be reached, or is not taking mail for now.
  'away',
  // The mail server will not send for this installation: its sign-in, its sender, relaying or a quota.
  'refused',
  // The organisation has sent as much as it may in a day.
  'limit',
  // The address does not exist.
  'address',
  // The mailbox is full, or is not taking mail for now.
  'mailbox',
  // The mail server read one mail and rejected it for good.
  'message',
]);
export type MailProblemKind = z.infer<typeof problemKind>;

/** How the latest mail to a member failed. */
export const mailProblemSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  kind: problemKind,
  /** The mail server's reply codes, such as `554 5.7.1`, or the network's error code. */
  code: z.string().nullable(),
  failedAt: z.string(),
});
export type MailProblem = z.infer<typeof mailProblemSchema>;

/** Whether the problem lies with the installation or the organisation, and not with one person's mail. */
export function stopsAllMail(kind: MailProblemKind): boolean {
  return kind === 'away' || kind === 'refused' || kind === 'limit';
}

const NAMES_SHOWN = 3;

const SENTENCES: Record<MailProblemKind, (names: string, code: string) => string> = {
  away: (_, code) =>
    `Mail is not going out: the mail server is not available${code}. Tell whoever runs Crew Manager.`,
  refused: (_, code) =>
    `Mail is not going out: the mail server refuses to send it${code}. Tell whoever runs Crew Manager.`,
  limit: () => 'Mail is waiting: this organisation has sent as much as it may in a day.',
  address: (names, code) => `Mail cannot reach ${names}: the mail server knows no such address${code}.`,
  mailbox: (names, code) => `Mail is not reaching ${names}: the mailbox is full or busy${code}.`,
  message: (names, code) => `The mail server rejected the last mail to ${names}${code}.`,
};

/** One sentence for each kind of problem. */
export function describeMailProblems(problems: MailProblem[]): string[] {
  return problemKind.options.flatMap((kind) => {
    const alike = problems.filter((problem) => problem.kind === kind);
    if (!alike[0]) return [];
    const names = alike.map(({ displayName }) => displayName);
    return SENTENCES[kind](listNames(names, NAMES_SHOWN), alike[0].code ? ` (${alike[0].code})` : '');
  });
}
