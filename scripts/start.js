// npm passes a stop signal only to the shell it started, and some shells die without passing it on.
// The server would then keep the port, so it stops when that shell has gone.
const shell = process.ppid;
const watch = setInterval(() => {
  // The server listens for the signal only between starting up and shutting down.
  if (process.ppid === shell || !process.emit('SIGTERM')) return;
  clearInterval(watch);
}, 100).unref();

await import(new URL('../server/dist/cli.js', import.meta.url).href);
