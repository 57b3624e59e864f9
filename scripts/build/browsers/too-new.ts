import { parse, type AnyNode } from 'acorn';
import { full } from 'acorn-walk';
import type { MissingApis } from './missing-apis';

const LOOKBEHIND = /\(\?<[=!]/;
const GLOBAL_OBJECT = /^(window|self|globalThis)\./;

/** `a.b.c` for a chain of plain names, without the global object in front. */
function nameOf(node: AnyNode): string | undefined {
  if (node.type === 'Identifier') return node.name;
  if (node.type !== 'MemberExpression' || node.computed) return undefined;
  const owner = nameOf(node.object);
  return owner && `${owner}.${nameOf(node.property)}`.replace(GLOBAL_OBJECT, '');
}

function featureOf(node: AnyNode, { names, methods }: MissingApis): string | undefined {
  if (node.type === 'StaticBlock') return 'a static block';
  // A string may become a pattern.
  const text =
    node.type === 'Literal' ? node.raw : node.type === 'TemplateElement' ? node.value.raw : undefined;
  if (text) return LOOKBEHIND.test(text) ? 'a lookbehind' : undefined;
  if (node.type === 'CallExpression' && node.callee.type === 'MemberExpression' && !node.callee.computed) {
    const method = nameOf(node.callee.property) ?? '';
    if (methods.has(method) && !names.has(nameOf(node.callee) ?? '')) return `.${method}()`;
  }
  const name = nameOf(node);
  return name && names.has(name) ? name : undefined;
}

/** What a script uses that one of the oldest browsers lacks, each with the code around its first use. */
export function findTooNew(script: string, missing: MissingApis): Map<string, string> {
  const found = new Map<string, string>();
  const note = (feature: string, at: number): void => {
    if (!found.has(feature))
      found.set(feature, script.slice(Math.max(at - 60, 0), at + 80).replace(/\s+/g, ' '));
  };
  try {
    // Safari 16.0 parses all of ES2022 but static blocks and lookbehinds.
    full(parse(script, { ecmaVersion: 2022, sourceType: 'module' }), (node) => {
      const feature = featureOf(node, missing);
      if (feature) note(feature, node.start);
    });
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    note('syntax newer than ES2022', (error as SyntaxError & { pos: number }).pos);
  }
  return found;
}
