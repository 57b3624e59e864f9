import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';
import { findProxy } from '../../../scripts/test/proxies';

const MANUAL = readFileSync(new URL('../../../docs/self-hosting.md', import.meta.url), 'utf8');

/** The manual's own example, with only these words changed. Each must be there. */
function fromManual(language: string, changes: [string, string][]) {
  const [, example] = new RegExp(`\`\`\`${language}\n([^]*?)\`\`\``).exec(MANUAL);
  return changes.reduce((text, [from, to]) => {
    if (!text.includes(from)) throw new Error(`The manual's ${language} example no longer has "${from}"`);
    return text.replace(from, to);
  }, example);
}

/** The settings that the manual gives the server behind a proxy. */
export function settingsFromManual(port: number) {
  const [, trusted] = /^PUBLIC_URL=https:\/\/crew\.example\.com TRUST_PROXY=(\S+) crew-manager$/m.exec(
    MANUAL,
  );
  return { PUBLIC_URL: `https://localhost:${port}`, TRUST_PROXY: trusted };
}

// With a certificate of its own and these options, Caddy asks nobody for one and changes nothing on the machine.
const CADDY_ALONE = ['admin off', 'auto_https off', 'skip_install_trust', 'ocsp_stapling off'].join('\n');

const setUps = {
  caddy: (folder: string, port: number, upstream: string) => ({
    args: ['run', '--adapter', 'caddyfile', '--config', 'config'],
    config: fromManual('caddyfile', [
      ['{\n', `{\n${CADDY_ALONE}\n`],
      [
        'crew.example.com {',
        `https://localhost:${port} {\nbind 127.0.0.1\ntls ${folder}/cert.pem ${folder}/key.pem`,
      ],
      ['127.0.0.1:3000', upstream],
    ]),
  }),
  nginx: (folder: string, port: number, upstream: string) => ({
    args: ['-p', folder, '-e', 'stderr', '-c', 'config'],
    config: `daemon off; master_process off; pid nginx.pid; user ${process.getuid() === 0 ? 'root' : 'nobody'};
      events {}
      http {
        ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((kind) => `${kind}_temp_path ${kind};`).join(' ')}
        access_log off;
        ${fromManual('nginx', [
          ['listen 443', `listen 127.0.0.1:${port}`],
          ['crew.example.com', 'localhost'],
          ['/etc/ssl/crew/fullchain.pem', `${folder}/cert.pem`],
          ['/etc/ssl/crew/privkey.pem', `${folder}/key.pem`],
          ['127.0.0.1:3000', upstream],
        ])}
      }`,
  }),
};

async function isListening(port: number) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.destroy();
}

/** Runs a proxy on loopback, in front of `upstream`, with a certificate that only this test trusts. */
export async function startProxy(name: keyof typeof setUps, port: number, upstream: string) {
  const folder = mkdtempSync(join(tmpdir(), 'crew-proxy-'));
  const certificate = `req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem
    -subj /CN=localhost -addext subjectAltName=DNS:localhost`;
  execFileSync('openssl', certificate.split(/\s+/), { cwd: folder, stdio: 'pipe' });
  const { args, config } = setUps[name](folder, port, upstream);
  writeFileSync(join(folder, 'config'), config);

  const child = spawn(findProxy(name), args, { cwd: folder, env: { HOME: folder } });
  const closed = once(child, 'close');
  const proxy = {
    ca: readFileSync(join(folder, 'cert.pem'), 'utf8'),
    log: '',
    async stop() {
      child.kill('SIGKILL');
      await closed;
      rmSync(folder, { recursive: true, force: true });
    },
  };
  child.stderr.on('data', (chunk) => (proxy.log += chunk));
  await vi
    .waitFor(() => isListening(port), 20_000)
    .catch(async () => {
      await proxy.stop();
      throw new Error(`${name} did not start: ${proxy.log}`);
    });
  return proxy;
}
