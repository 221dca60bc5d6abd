import { seededRandom } from '@/lib/music/random';

import { createAligner } from './take-alignment';

const STEP = 882;
const MS = 44.1;

/** A reading every 20 ms, each off by up to 3 ms, and one in ten by up to 200 ms more, as when the thread is held. */
function feed(aligner, fromSeconds, toSeconds, leadAt, random = seededRandom(1)) {
  for (let bandFrame = fromSeconds * 44_100 + STEP; bandFrame <= toSeconds * 44_100; bandFrame += STEP) {
    const noise = (6 * random() - 3 + (random() < 0.1 ? 200 * random() : 0)) * MS;
    aligner.add({ bandFrame, lead: leadAt(bandFrame) + noise });
  }
}

const leadAt = (stretches, frame) => stretches.filter(({ bandFrame }) => bandFrame <= frame).at(-1).lead;

test('jitter and late readings leave one steady lead', () => {
  const aligner = createAligner();
  feed(aligner, 0, 60, () => 5000);
  expect(aligner.stretches()).toEqual([{ bandFrame: 0, lead: expect.closeTo(5000, -2) }]);
});

test('a pause starts a stretch at its very frame, however short what follows', () => {
  const aligner = createAligner();
  feed(aligner, 0, 3, () => 5000);
  aligner.breakAt(3 * 44_100);
  aligner.add({ bandFrame: 3 * 44_100 + STEP, lead: 5100 });
  expect(aligner.stretches()[1]).toEqual({ bandFrame: 3 * 44_100, lead: 5100 });
});

test.each([3.1, 3.5, 3.9])('a gap in the band at %d s is found to within a tenth of a second', (seconds) => {
  const aligner = createAligner();
  feed(aligner, 0, 8, (frame) => (frame > seconds * 44_100 ? 30_000 : 5000));
  const [, after, ...more] = aligner.stretches();
  expect([after.bandFrame / 44_100, after.lead, more]).toEqual([expect.closeTo(seconds, 0.7), expect.closeTo(30_000, -2), []]);
});

test('clocks that drift apart by 0.2 s in an hour stay aligned to within 10 ms', () => {
  const aligner = createAligner();
  const drifting = (frame) => 5000 + frame / 18_000;
  feed(aligner, 0, 3600, drifting);
  const stretches = aligner.stretches();
  const errors = Array.from({ length: 3600 }, (_, second) => leadAt(stretches, second * 44_100) - drifting(second * 44_100));
  expect(Math.max(...errors.map(Math.abs)) / MS).toBeLessThan(10);
  expect(stretches.length).toBeLessThan(60);
});

test('a take with no readings still has a stretch', () => {
  expect(createAligner().stretches()).toEqual([{ bandFrame: 0, lead: 0 }]);
});
