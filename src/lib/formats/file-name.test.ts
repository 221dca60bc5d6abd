import { safeFileName } from './file-name';

test.each([
  ['Água de Beber (Take 2)', 'Água de Beber (Take 2).wav'],
  ['<b>&"../x', 'b & x.wav'],
  ['..\\..\\a/b', 'a b.wav'],
  [' .hidden. ', 'hidden.wav'],
  ['50% #1?\n', '50 1.wav'],
  ['a\u202egpj', 'a gpj.wav'],
  ['half \ud83c', 'half.wav'],
  ['nul', '_nul.wav'],
  ['???', 'Untitled.wav'],
])('%j is saved as %j', (title, name) => {
  expect(safeFileName(title, 'wav')).toBe(name);
});

test('a long title is cut between characters, to a name that file systems can hold', () => {
  const name = safeFileName('🎷'.repeat(120), 'musicxml');
  expect(name).toMatch(/^(🎷)+\.musicxml$/);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
