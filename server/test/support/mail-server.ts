import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Gives a refusal such as `550 5.1.1 No such user`, or nothing to accept. It may take its time. */
type Rule = (address: string) => string | undefined | void | Promise<string | undefined | void>;

async function refusalBy(rule: Rule | undefined, address: string) {
  const reply = await rule?.(address);
  return reply ? Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }) : undefined;
}

/** A real SMTP server on loopback. Start the app with `env: { SMTP_URL: mail.url }`, and set `rules` at any time. */
export async function startMailServer(port = 0) {
  const received: { to: string[]; raw: string; text: string }[] = [];
  const rules: { sender?: Rule; recipient?: Rule; message?: Rule } = {};
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onMailFrom: ({ address }, _session, done) => void refusalBy(rules.sender, address).then(done),
    onRcptTo: ({ address }, _session, done) => void refusalBy(rules.recipient, address).then(done),
    onData(stream, session, done) {
      text(stream).then(async (raw) => {
        const to = session.envelope.rcptTo.map(({ address }) => address);
        const refusal = await refusalBy(rules.message, to[0]);
        if (!refusal) received.push({ to, raw, text: raw.replaceAll('=\r\n', '') });
        done(refusal);
      }, done);
    },
  });
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
  const boundPort: number = server.server.address().port;
  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    received,
    rules,
    to: (address: string) => received.filter((mail) => mail.to.includes(address)),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
