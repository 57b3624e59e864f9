import type { MailProblemKind } from '@crew/core/mail/problems';
import { Refusal } from '@crew/core/refusal';

/** What nodemailer's errors hold. */
export interface SmtpError {
  code?: string;
  originalCode?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

const MESSAGES: Record<MailProblemKind, string> = {
  away: 'The mail server cannot be reached. Try again in a moment',
  refused: 'The mail server refuses to send mail. Tell whoever runs Crew Manager',
  limit: 'This organisation has sent as much mail as it may today',
  address: 'The mail server does not accept that address',
  mailbox: 'That mailbox is full or busy. Try again later',
  message: 'The mail server rejected the mail. Tell whoever runs Crew Manager',
};

/** A mail that did not go. It holds codes alone, because a reply's words can quote the address or the text. */
export class MailFailure extends Refusal {
  constructor(
    readonly kind: MailProblemKind,
    readonly code: string | null = null,
  ) {
    super(kind === 'address' ? 422 : 503, MESSAGES[kind]);
  }

  /** Whether the same mail would fail however often it was sent. */
  get isFinal(): boolean {
    return this.kind === 'address' || this.kind === 'message';
  }
}

// An enhanced status code (RFC 3463) is class.subject.detail. These match its last two parts.
const NO_SUCH_ADDRESS = /^(1\.(1|2|3|4|6|10)|2\.1)$/;
const MAILBOX_FULL = '2.2';
/** A bad sender, a full or closed system, a spent quota, or a missing sign-in. */
const OUR_STANDING = /^(1\.[78]|3\.[125]|4\.5|7\.8)$/;
// Without an enhanced code, 550 and 553 also stand for a refusal to relay, so only the words can tell.
const SAYS_NO_SUCH_ADDRESS =
  /no such (user|mailbox|recipient)|unknown (user|recipient)|(user|recipient) unknown|(user|mailbox) not found|does not exist|unrouteable address/i;

/** Follows RFC 5321, section 4.2. A reply that could mean either is never blamed on the address. */
function kindOf({ code, command, response = '', responseCode }: SmtpError, detail = ''): MailProblemKind {
  if (!responseCode || responseCode === 421) return 'away';
  const isAboutRecipient = command === 'RCPT TO';
  if (detail === MAILBOX_FULL) return 'mailbox';
  if (responseCode < 500) return isAboutRecipient && !OUR_STANDING.test(detail) ? 'mailbox' : 'away';
  if (NO_SUCH_ADDRESS.test(detail) && (isAboutRecipient || command === 'DATA')) return 'address';
  if (OUR_STANDING.test(detail) || responseCode === 530) return 'refused';
  if (code === 'EMESSAGE') return 'message';
  if (!isAboutRecipient || /sender|relay/i.test(response)) return 'refused';
  // Section 4.5.3.1.10 has a 552 here treated as temporary.
  if (responseCode === 552) return 'mailbox';
  return !detail && (responseCode === 551 || SAYS_NO_SUCH_ADDRESS.test(response)) ? 'address' : 'refused';
}

export function failureOf(error: SmtpError): MailFailure {
  const [, enhanced, detail] = /^\d{3}[ -]([245]\.(\d{1,3}\.\d{1,3}))\b/.exec(error.response ?? '') ?? [];
  const replyCodes = [error.responseCode, enhanced].filter(Boolean).join(' ');
  return new MailFailure(kindOf(error, detail), replyCodes || (error.originalCode ?? error.code));
}
