const { spawn } = require('node:child_process');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { createInterface } = require('node:readline');

/** Starts one real server for the whole run, on a temporary database. Each test makes its own organisation. */
module.exports = async function startServer() {
  // A zone no test show is in, so nothing passes by sharing the machine's clock.
  process.env.TZ = 'Europe/Berlin';
  const dataDir = mkdtempSync(join(tmpdir(), 'crew-test-'));
  process.env.TEST_DATA_DIR = dataDir;
  const server = spawn(process.execPath, ['--import', 'tsx', 'src/cli.ts'], {
    cwd: join(__dirname, '../../../server'),
    env: { PORT: '0', RATE_LIMITS: 'off', DATA_DIR: dataDir },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => {
    server.kill();
    rmSync(dataDir, { recursive: true, force: true });
  });

  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    server.once('exit', () => reject(new Error('The server did not start.')));
    createInterface(server.stdout).on('line', (line) => {
      const address = /ready at (\S+)/.exec(line);
      if (address) resolve(address[1]);
    });
  });
  server.stdout.unref();
  server.unref();
};
