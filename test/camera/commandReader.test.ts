import fc from 'fast-check';

import { createCommandReader } from '@/camera/ftp/commandReader';
import { lastSegment, quoted, resolvePath } from '@/camera/ftp/paths';

const anyText = fc.string({ unit: fc.constantFrom(...'aZ9 ./\\"\r\n\0ü鷺\u2028'), maxLength: 60 });
const cuts = fc.array(fc.nat(200), { maxLength: 12 });

function readInPieces(text: string, at: number[], maxChars = 2048) {
  const read = createCommandReader(maxChars);
  const edges = [0, ...[...at].sort((a, b) => a - b), Infinity];
  const commands = [];
  for (const [index, edge] of edges.slice(1).entries()) {
    const result = read(text.slice(edges[index], edge));
    commands.push(...result.commands);
    if (result.tooLong) return { commands, tooLong: true };
  }
  return { commands, tooLong: false };
}

describe('the command reader', () => {
  test('gives back the commands, however they are split, joined or ended', () => {
    const command = fc.record({
      verb: fc.stringMatching(/^[a-zA-Z]{3,4}$/),
      argument: anyText.map((text) => text.replace(/[\r\n]/g, '')),
      ending: fc.constantFrom('\r\n', '\n', '\r'),
    });
    fc.assert(
      fc.property(fc.array(command), cuts, (sent, at) => {
        const text = sent.map((one) => `${one.verb} ${one.argument}${one.ending}`).join('');
        expect(readInPieces(text, at).commands).toEqual(
          sent.map(({ verb, argument }) => ({ verb: verb.toUpperCase(), argument })),
        );
      }),
    );
  });

  test('reads any text the same in pieces as in one, the limit included', () => {
    fc.assert(
      fc.property(anyText, cuts, fc.integer({ min: 1, max: 20 }), (text, at, maxChars) => {
        expect(readInPieces(text, at, maxChars)).toEqual(readInPieces(text, [], maxChars));
      }),
    );
  });

  test('refuses a line one past the limit before its end has come', () => {
    expect(createCommandReader(8)('NOOP 123').tooLong).toBe(false);
    expect(createCommandReader(8)('PWD\r\nNOOP 1234')).toEqual({
      commands: [{ verb: 'PWD', argument: '' }],
      tooLong: true,
    });
  });

  test('skips the Telnet interrupt ahead of ABOR', () => {
    const text = Buffer.from('\xff\xf4\xff\xf2ABOR\r\n', 'latin1').toString();
    expect(createCommandReader(99)(text).commands).toEqual([{ verb: 'ABOR', argument: '' }]);
  });
});

describe('virtual paths', () => {
  test.each([
    ['/', 'IMG_1.JPG', '/IMG_1.JPG'],
    ['/A', 'DCIM/100MSDCF/', '/A/DCIM/100MSDCF'],
    ['/A/B', '../C', '/A/C'],
    ['/A', '/../../x', '/x'],
    ['/A', '\\DCIM\\a b.jpg', '/DCIM/a b.jpg'],
  ])('in %s, %s is %s', (folder, argument, path) => {
    expect(resolvePath(folder, argument)).toBe(path);
  });

  test('always give a plain path on one line', () => {
    fc.assert(
      fc.property(anyText, anyText, (folder, argument) => {
        const path = resolvePath(resolvePath('/', folder), argument);
        expect(path).toMatch(/^\/[^\r\n\0\\\u2028]*$/);
        expect(path.split('/')).not.toContain('..');
        expect(resolvePath('/other', path)).toBe(path);
        expect(lastSegment(path)).not.toContain('/');
        expect(quoted(path).slice(1, -1).replaceAll('""', '"')).toBe(path);
      }),
    );
  });
});
