import { expect, test } from 'vitest';
import { listMissingApis } from '../../../scripts/build/browsers/missing-apis';
import { findTooNew } from '../../../scripts/build/browsers/too-new';

const missing = listMissingApis();
const tooNewIn = (script: string) => [...findTooNew(script, missing).keys()];

test.each([
  ['/(?<!\\w)@/', 'a lookbehind'],
  ['new RegExp(`(?<=${start})@`)', 'a lookbehind'],
  ['class Plot { static {} }', 'a static block'],
  ['/[a--b]/v', 'syntax newer than ES2022'],
  ['Object.groupBy(crew, role)', 'Object.groupBy'],
  ['new window.OffscreenCanvas(1, 1)', 'OffscreenCanvas'],
  ['navigator.userActivation.isActive', 'navigator.userActivation'],
  ['mine.difference(yours)', '.difference()'],
  ['menu.showPopover()', '.showPopover()'],
])('the check of the web build finds %s', (script, feature) => {
  expect(tooNewIn(script)).toEqual([feature]);
});

test('the check passes what Safari 16.0 has', () => {
  expect(tooNewIn('class A { #b = /(?<hour>\\d)/u; c = structuredClone(d?.toSorted().at(-1)) }')).toEqual([]);
});

test("the scripts of the server's own pages run in the oldest browsers", () => {
  const files = Object.entries(import.meta.glob('../../src/**/page-script.ts', { eager: true }));
  expect(files.length).toBeGreaterThanOrEqual(2);
  for (const [file, exported] of files) {
    const elements = Object.values(exported).flatMap((each) => (each.element ?? each).markup ?? []);
    expect(elements, file).not.toEqual([]);
    for (const element of elements) expect(tooNewIn(element.replace(/<\/?script>/g, '')), file).toEqual([]);
  }
});
