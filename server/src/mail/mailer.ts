import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { logFault } from '../faults';
import type { RateLimit } from '../rate-limiter';
import type { Settings } from '../settings';
import { failureOf, MailFailure, type SmtpError } from './failure';
import type { MailProblems, Recipient } from './problems';

/** Plain text only, so nothing a user typed can become markup. */
export interface Mail extends Recipient {
  subject: string;
  text: string;
  /** For mail that may be tried again. Mail programs show one id once, and sort by when it was written. */
  queued?: { id: string; at: string };
}

export interface Mailer {
  /** False without `SMTP_URL`; mail is then left in a folder for the operator. */
  configured: boolean;
  /** Resolves once the mail server has taken the mail, which may be minutes. Rejects with a `MailFailure`. */
  deliver: (mail: Mail) => Promise<void>;
  /** As `deliver`, for a caller who is waiting. False means that the mail is still on its way. */
  send: (mail: Mail) => Promise<boolean>;
  /** Sends nothing, and fails as `send` would when the mail server is away or refuses the sign-in. */
  probe: () => Promise<void>;
  /** Gives up on mail that is on its way, and sends no more. */
  stop: () => void;
}

/** Take one, keyed by organisation, for each mail sent on an organisation's behalf. */
export const ORGANISATION_MAIL: RateLimit = {
  count: 2_000,
  seconds: 24 * 60 * 60,
  message: new MailFailure('limit').message,
};

const CONNECT_MS = 10_000;
/** RFC 5321, section 4.5.3.2.6. A server that is slow to answer may have the mail, so a retry would repeat it. */
const REPLY_MS = 10 * 60_000;
/** The app gives up on a call after 15 seconds. */
const CALLER_WAITS_MS = 13_000;

function intoFolder(folder: string): Mailer {
  const deliver = ({ to, subject, text }: Mail): Promise<void> =>
    writeFile(
      join(folder, `${Date.now()}-${randomUUID()}.txt`),
      `To: ${to}\nSubject: ${subject}\n\n${text}\n`,
      {
        mode: 0o600,
      },
    );
  return {
    configured: false,
    deliver,
    send: (mail) => deliver(mail).then(() => true),
    probe: () => Promise.resolve(),
    stop: () => undefined,
  };
}

export function createMailer(settings: Settings, unsentFolder: string, problems: MailProblems): Mailer {
  const { smtpUrl: url, publicUrl, mailFrom } = settings;
  if (!url) return intoFolder(unsentFolder);

  const connecting = { url, connectionTimeout: CONNECT_MS, greetingTimeout: CONNECT_MS };
  const transport = createTransport({ ...connecting, socketTimeout: REPLY_MS });
  const probing = createTransport({ ...connecting, socketTimeout: CONNECT_MS });
  const host = new URL(publicUrl ?? url).hostname;
  const from = mailFrom ?? `Crew Manager <crew-manager@${host}>`;
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(0, signal);

  async function deliver(mail: Mail): Promise<void> {
    const { to, subject, text, queued } = mail;
    const identity = queued && { messageId: `<${queued.id}@${host}>`, date: new Date(queued.at) };
    try {
      await transport.sendMail({ from, to, subject, text, signal, ...identity });
    } catch (error) {
      const failure = failureOf(error as SmtpError);
      if (!signal.aborted) await problems.record(mail, failure).catch(logFault);
      throw failure;
    }
    await problems.clear(mail).catch(logFault);
  }

  return {
    configured: true,
    deliver,
    send: (mail) =>
      Promise.race([deliver(mail).then(() => true), sleep(CALLER_WAITS_MS, false, { ref: false })]),
    async probe() {
      await probing.verify().catch((error: SmtpError) => {
        throw failureOf(error);
      });
    },
    stop: () => stopping.abort(),
  };
}
