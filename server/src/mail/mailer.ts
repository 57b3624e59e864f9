import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '@crew/core/refusal';
import { createTransport } from 'nodemailer';
import { logFault } from '../faults';
import type { RateLimit } from '../rate-limiter';
import type { Settings } from '../settings';

/** Plain text only, so nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** False without `SMTP_URL`; `send` then leaves the mail in a folder for the operator. */
  configured: boolean;
  /** Refuses with 503 when the mail server is away, and 422 when it will never take this address. */
  send: (mail: Mail) => Promise<void>;
}

/** Take one, keyed by organisation, for each mail sent on an organisation's behalf. */
export const ORGANISATION_MAIL: RateLimit = {
  count: 2_000,
  seconds: 24 * 60 * 60,
  message: 'This organisation has sent as much mail as it may today',
};

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer(settings: Settings, unsentFolder: string): Mailer {
  if (!settings.smtpUrl) {
    return {
      configured: false,
      send: ({ to, subject, text }) =>
        writeFile(
          join(unsentFolder, `${Date.now()}-${randomUUID()}.txt`),
          `To: ${to}\nSubject: ${subject}\n\n${text}\n`,
          {
            mode: 0o600,
          },
        ),
    };
  }
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from =
    settings.mailFrom ??
    `Crew Manager <crew-manager@${new URL(settings.publicUrl ?? settings.smtpUrl).hostname}>`;
  return {
    configured: true,
    async send(mail) {
      await transport
        .sendMail({ from, ...mail })
        .catch((error: { command?: string; responseCode?: number }) => {
          if (error.command === 'RCPT TO' && (error.responseCode ?? 0) >= 500) {
            throw new Refusal(422, 'The mail server does not accept that address');
          }
          logFault(error);
          throw new Refusal(503, 'The mail server cannot be reached. Try again in a moment');
        });
    },
  };
}
