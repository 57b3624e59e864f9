// A test server as a process, for tests that cannot load it themselves. It stops when its input closes.
import { TestServer } from './server';

const server = await TestServer.start();
console.log(server.url);
process.stdin.on('end', () => void server.stop()).resume();
