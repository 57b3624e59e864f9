import { createHash } from 'node:crypto';
import { html, type Html } from '@crew/core/html';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { refusalFor } from './errors';
import { PAGE_STYLE } from './page-style';

export interface PlainPage {
  title: string;
  body: Html;
  /** More for the head, such as a style. A script must be a file on this server, or an `inlineScript`. */
  head?: Html;
}

/** A page's own script, and the content security policy under which it is the only one that runs. */
export function inlineScript(script: string): { element: Html; policy: string } {
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    "style-src 'unsafe-inline'",
    "img-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
  ];
  return { element: { markup: `<script>${script}</script>` }, policy: policy.join(';') };
}

/** For whatever is behind a secret address. The security headers already withhold the referrer. */
export function keepUnlisted(reply: FastifyReply): FastifyReply {
  return reply.header('x-robots-tag', 'noindex, nofollow, noarchive').header('cache-control', 'no-store');
}

/** Sends a whole page in the app's look, for someone who has no account and should not wait for the app. */
export async function sendPage(reply: FastifyReply, { title, body, head }: PlainPage): Promise<FastifyReply> {
  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="/icons/logo.svg" />
        <title>${title}</title>
        <style>
          ${PAGE_STYLE}
        </style>
        ${head}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
  return keepUnlisted(reply).type('text/html; charset=utf-8').send(markup);
}

/** A page of one card: a heading, a sentence, and perhaps a form. */
export function notice(title: string, text: string, more?: Html): PlainPage {
  return {
    title,
    body: html`<div class="card">
      <h1>${title}</h1>
      <p>${text}</p>
      ${more}
    </div>`,
  };
}

/** A person reads the answer of a route that is a page, so its refusal is a page too. */
export function sendErrorPage(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { status, message } = refusalFor(error);
  const title = status === 404 ? 'This link does not work' : 'This page is not available';
  return sendPage(reply.code(status), notice(title, `${message}.`));
}
