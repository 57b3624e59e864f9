import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { Person } from './person';
import { createInstallation } from './server';

const COMMAND = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

/** The built `crew-manager` command, as its own process. It is killed when the test ends. */
export class Command {
  output = '';
  url = '';
  people: Person[] = [];
  child: ChildProcess;
  exited: Promise<number | null>;

  /** `launcher` is a command that sets something up and then becomes the one that follows it. */
  constructor(env: Record<string, string | undefined>, args: string[] = [], launcher: string[] = []) {
    const [program, ...rest] = [...launcher, process.execPath, COMMAND, ...args];
    this.child = spawn(program, rest, {
      env: { PATH: process.env.PATH, TZ: process.env.TZ, ...env },
    });
    for (const stream of [this.child.stdout, this.child.stderr])
      stream.on('data', (chunk) => (this.output += chunk));
    this.exited = once(this.child, 'close').then(([code]) => code);
    onTestFinished(async () => {
      for (const person of this.people) person.disconnect();
      await this.end('SIGKILL');
    });
  }

  static async run(env, ...args: string[]) {
    const command = new Command(env, args);
    return { code: await command.exited, output: command.output.trim() };
  }

  static async serve(env, args: string[] = [], launcher: string[] = []) {
    const command = new Command(env, args, launcher);
    command.url = (await command.printed(/ready at (\S+)/))[1];
    return command;
  }

  async printed(pattern: RegExp) {
    const exitedEarly = this.exited.then(() =>
      Promise.reject(new Error(`The server stopped: ${this.output}`)),
    );
    exitedEarly.catch(() => undefined);
    while (!pattern.test(this.output)) await Promise.race([once(this.child.stdout, 'data'), exitedEarly]);
    return pattern.exec(this.output);
  }

  async owner(name = 'Pat Morgan') {
    return (await Person.signUp(this, name)).createOrganisation();
  }

  /** The same signed-in person, calling this process. */
  as(person: Person) {
    const { name, email, memberId, orgId } = person;
    return Object.assign(new Person(this, person.token), { name, email, memberId, orgId });
  }

  end(signal: NodeJS.Signals) {
    this.child.kill(signal);
    return this.exited;
  }
}

export async function installationForTest() {
  const installation = await createInstallation();
  onTestFinished(() => installation.remove());
  return installation;
}
