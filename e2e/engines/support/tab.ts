import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { TOKEN_KEY } from '@crew/core/accounts/token-key';
import { By, Key } from 'selenium-webdriver';
import { expect, vi } from 'vitest';
import { everythingStored } from '../../support/device-storage';
import { ENGINE } from './launch';

const PATIENCE = { timeout: 30_000, interval: 50 };
const CONTROLS = 'button, a, [role=button], [role=tab], [role=menuitem], [role=radio]';

export const eventually = <Result>(check: () => Promise<Result>) => vi.waitFor(check, PATIENCE);

/** Runs in the page. Answers with the element of that name in the topmost layer, once it is still and uncovered. */
function findInFront(selector: string, name: string, answer: (element: Element | null) => void) {
  const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const element = [...front.querySelectorAll<HTMLElement>(selector)].find(
    (each) =>
      !each.closest('[aria-hidden=true], [aria-disabled=true]') &&
      // Icons are letters of a font, in Unicode's private area.
      (each.getAttribute('aria-label') ?? each.innerText)
        .replace(/\p{Co}/gu, '')
        .trim()
        .match(name),
  );
  if (!element) return answer(null);
  const { x, y, width, height } = element.getBoundingClientRect();
  const isUncovered = () => element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  requestAnimationFrame(() =>
    requestAnimationFrame(() => {
      const isStill = element.getBoundingClientRect().y === y;
      if (isStill && !isUncovered()) element.scrollIntoView({ block: 'nearest' });
      answer(isStill && element.getBoundingClientRect().y === y && isUncovered() ? element : null);
    }),
  );
}

/** The app in a browser that WebDriver drives. */
export class Tab {
  constructor(
    readonly driver,
    readonly resize: (size: { width: number; height: number }) => Promise<void>,
    private origin: string,
  ) {}

  async open(person: { token?: string } | null, path: string) {
    if (person) {
      await this.driver.get(`${this.origin}/icons/logo.svg`);
      await eventually(() =>
        this.run((key, token) => localStorage.setItem(key, token), TOKEN_KEY, person.token),
      );
    }
    await this.driver.get(this.origin + path);
  }

  /** WebDriver's own refresh goes past the service worker. */
  async reload() {
    const started = () => this.run(() => performance.timeOrigin);
    const before = await started();
    await this.run(() => void setTimeout(() => location.reload()));
    await eventually(async () => expect(Math.abs((await started()) - before)).toBeGreaterThan(10));
  }

  run<Result>(script: (...values) => Result, ...values): Promise<Awaited<Result>> {
    return this.driver.executeScript(script, ...values);
  }

  async find(selector: string, name: string | RegExp) {
    const pattern = typeof name === 'string' ? `^${name}$` : name.source;
    const element = await this.driver.executeAsyncScript(findInFront, selector, pattern);
    if (!element)
      throw new Error(`Nothing in front is called ${name}. The page reads:\n${await this.text()}`);
    return element;
  }

  tap(name: string | RegExp) {
    return eventually(async () => (await this.find(CONTROLS, name)).click());
  }

  /** Replaces the text of a field, key by key. */
  async type(label: string, text: string) {
    const field = await eventually(() => this.find('input, textarea', label));
    await field.click();
    await this.run((input) => input.select(), field);
    await field.sendKeys(text);
    return field;
  }

  async enter(label: string, text: string) {
    await (await this.type(label, text)).sendKeys(Key.ENTER);
  }

  /** Answers the file picker that is open. */
  async pick(path: string) {
    await (await eventually(() => this.driver.findElement(By.css('input[type=file]')))).sendKeys(path);
  }

  async text() {
    return (await this.run(() => document.body.innerText)).replace(/\s+/g, ' ');
  }

  sees(text: string) {
    return eventually(async () => expect(await this.text()).toContain(text));
  }

  hasStored(text: string) {
    return eventually(async () => expect(await this.run(everythingStored)).toContain(text));
  }

  async picture(name: string) {
    if (!process.env.SCREENSHOTS) return;
    writeFileSync(
      join(process.env.SCREENSHOTS, `${ENGINE}-${name}.png`),
      await this.driver.takeScreenshot(),
      'base64',
    );
  }
}
