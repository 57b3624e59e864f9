import { ANSWER_HEADER } from '@crew/core/answer-header';
import { Refusal, refusalBodySchema } from '@crew/core/refusal';
import { noteServerAnswered, noteServerSilent } from '@/lib/sync/connection';

const NO_CONNECTION = 'No connection to the server. Try again when you have a signal.';

/** Our server did not answer. `status` is that of whatever replied in its place. */
export class NoAnswer extends Error {
  constructor(
    readonly status?: number,
    options?: ErrorOptions,
  ) {
    super(NO_CONNECTION, options);
  }
}

export interface Reply {
  status: number;
  headers: Record<string, unknown>;
  body: string;
}

/** A phone's uploader keeps the letter case that a proxy gave a header's name. */
export function headerOf({ headers }: Reply, name: string): string | undefined {
  return Object.entries(headers).find(([given]) => given.toLowerCase() === name)?.[1] as string | undefined;
}

/** Undefined for a body that was cut short, or is not JSON. */
function parse(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

function contentOf({ status, body }: Reply, asText: boolean): unknown {
  if (status === 204) return null;
  if (status < 300) return asText ? body : parse(body);
  const refused = refusalBodySchema.loose().safeParse(parse(body)).data;
  if (!refused) return undefined;
  const { message, ...details } = refused;
  return new Refusal(status, message, details);
}

/** What our server said: a body, or a Refusal. Any other reply means that we are offline, and throws. */
export function readAnswer(method: string, reply: Reply, asText: boolean = false): unknown {
  const answered = headerOf(reply, ANSWER_HEADER);
  const content = answered === method.toUpperCase() ? contentOf(reply, asText) : undefined;
  // With a 503 the server is there, but can do nothing.
  if (content === undefined || reply.status === 503) noteServerSilent();
  else noteServerAnswered();
  if (content === undefined) throw new NoAnswer(reply.status);
  return content;
}
