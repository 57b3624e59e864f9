import { html, type Html } from '@crew/core/html';
import { confirmLinkRoutes } from '@crew/core/reach/routes';
import { excerpt } from '@crew/core/talkback/rules';
import { lockRights } from '../../../access/checked-write';
import { readAudiences } from '../../../access/threads';
import type { Context } from '../../../context';
import { serve, type Api } from '../../../http/api';
import { sendPage, type PlainPage } from '../../../http/page';
import { outsideWrite } from '../../../store/prepared';
import type { Db } from '../../../store/store';
import { deadLink, requireConfirmLink, type ConfirmLink } from '../../notifications/confirm-links';
import { confirmAs } from '../announcements/receipts';
import { findMessage } from '../thread/reads';
import { answersOf, toOwnMessage } from '../thread/rows';

// prettier-ignore
const STYLE = html`<style>.words{white-space:pre-line;font-size:1.125rem}form{display:grid;gap:.5rem;margin-top:1rem}form button{min-height:3.5rem}</style>`;

function answerButton(answer: string, given: string | null | undefined): Html {
  const look = given && given !== answer ? 'secondary' : '';
  return html`<button class="${look}" formaction="?answer=${encodeURIComponent(answer)}">${answer}</button>`;
}

/** Opening it marks nothing, not even as read, since a mail scanner opens every link. */
async function pageOf(db: Db, { viewer, messageId }: ConfirmLink): Promise<PlainPage> {
  const row = await findMessage(db, viewer, messageId);
  if (!row || row.deleted) throw deadLink();
  const [thread] = await readAudiences(outsideWrite(db), [row.threadId]);
  if (!thread) throw deadLink();
  const { title: place, readOnlyReason } = thread.audience;
  const message = toOwnMessage(row);
  const { answer, confirmedAt } = message;
  const answers = answersOf(row);
  const isCheck = answers.length > 0;
  const title = answer
    ? `You answered ${answer}`
    : confirmedAt
      ? 'Confirmed'
      : `Please ${isCheck ? 'answer' : 'confirm'}`;
  const buttons = isCheck
    ? answers.map((each) => answerButton(each, answer))
    : !confirmedAt && html`<button>Confirm</button>`;
  const form = buttons && html`<form method="post">${buttons}</form>`;
  return {
    title,
    head: STYLE,
    body: html`<div class="card">
      <h1>${title}</h1>
      <p class="quiet">${place} · for ${viewer.displayName}</p>
      <p class="words"><b>${message.senderName}:</b> ${message.body || excerpt(message)}</p>
      ${message.file && html`<p class="quiet">Its file, ${message.file.name}, is in Crew Manager.</p>`}
      ${readOnlyReason ? html`<p><b>${readOnlyReason}</b></p>` : form}
    </div>`,
  };
}

export function serveConfirmLinks(api: Api, { store, tokens, now }: Context): void {
  void api.register((pages, _options, done) => {
    // The form has no fields, yet a browser names its type.
    pages.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, __, parsed) =>
      parsed(null),
    );

    serve(pages, confirmLinkRoutes, {
      'GET /confirm/:secret': async ({ params }, reply) => {
        const link = await requireConfirmLink(store.db, tokens, params.secret, now());
        return sendPage(reply, await pageOf(store.db, link));
      },

      'POST /confirm/:secret': async ({ params, query }, reply) => {
        const { orgId } = (await requireConfirmLink(store.db, tokens, params.secret, now())).viewer;
        const page = await store.write(async (tx) => {
          await lockRights(tx, orgId, 'shared');
          const link = await requireConfirmLink(tx.db, tokens, params.secret, now());
          const { sendingId, viewer, messageId } = link;
          await confirmAs(tx, viewer, messageId, query.answer);
          await tx.db
            .updateTable('deliveries')
            .set({ linkUsedAt: tx.now })
            .where((eb) => eb.and({ sendingId, memberId: viewer.memberId }))
            .where('linkUsedAt', 'is', null)
            .execute();
          return pageOf(tx.db, link);
        });
        return sendPage(reply, page);
      },
    });
    done();
  });
}
