import { mixVoice, spliceVoice } from './take-mix';

test('the voice goes to both sides at its own level, over a lowered band', () => {
  const band = Int16Array.of(1000, -2000, 0, 0);
  mixVoice(band, Int16Array.of(100, -7000));
  expect([...band]).toEqual([700, -1100, -7000, -7000]);
});

test.each([32767, -32768])('over a band at %d, no voice wraps round, and louder stays louder', (level) => {
  const voice = Int16Array.from({ length: 256 }, (_, index) => 257 * index - 32768);
  const band = new Int16Array(2 * voice.length).fill(level);
  mixVoice(band, voice);
  const left = [...band.filter((_, index) => index % 2 === 0)];
  expect(left).toEqual([...new Set(left)].sort((a, b) => a - b));
});

test('a splice glides from the old voice to the new', () => {
  const voice = new Int16Array(6).fill(-400);
  spliceVoice(new Int16Array(4).fill(400), voice);
  expect([...voice]).toEqual([400, 200, 0, -200, -400, -400]);
});
