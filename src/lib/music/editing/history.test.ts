import { randomBlankChart, randomCommands } from '@test/support/random-chart';
import { beatsInBar } from '../meter';
import { seededRandom } from '../random';
import { metersOf } from '../song';
import { openDesk } from './desk';
import { startHistory, stepHistory } from './history';

const RUNS = Number(process.env.FUZZ_RUNS ?? 150);

function randomSession(seed, onStep) {
  const random = seededRandom(seed);
  let history = startHistory(openDesk(randomBlankChart(random)));
  for (let round = 0; round < 40; round++) {
    for (const command of randomCommands(random, history.desk)) {
      const before = history;
      history = stepHistory(history, command);
      onStep(history, before);
    }
  }
  return history;
}

test('undo walks back through every edit to the opened chart, and redo walks forward again', () => {
  for (let seed = 0; seed < RUNS; seed++) {
    const stages = [];
    let history = randomSession(seed, (after, before) => {
      if (after.past.length > before.past.length) stages.push(JSON.stringify(before.desk.chart));
    });
    expect(stages[0]).toBe(JSON.stringify(randomBlankChart(seededRandom(seed))));
    const edited = JSON.stringify(history.desk.chart);
    const travel = (type) => JSON.stringify((history = stepHistory(history, { type })).desk.chart);
    expect(stages.map(() => travel('undo')).reverse()).toEqual(stages);
    expect(history.past).toEqual([]);
    expect(stages.map(() => travel('redo'))).toEqual([...stages.slice(1), edited]);
    expect(history.future).toEqual([]);
  }
});

function faultsOf({ chart, cursor }) {
  const meters = metersOf(chart);
  const isOrdered = (slots, beats) => slots.every(({ beat }, at) => beat > (slots[at - 1]?.beat ?? 0.9) && beat < beats + 1);
  return chart.measures.flatMap((measure, index) => {
    const beats = beatsInBar(meters[index]);
    const next = chart.measures[index + 1];
    const rules = {
      order: isOrdered(measure.chords, beats) && isOrdered(measure.alternates ?? [], beats),
      count: measure.chords.length <= 4,
      absentSigns: Object.values(measure).every(Boolean),
      barlines: !(measure.repeatEnd && measure.endBarline) && !(measure.repeatStart && measure.doubleBarStart),
      repeatBar: !measure.repeatBar || measure.chords.length === 0,
      secondBar: measure.repeatBar !== 2 || (next?.chords.length === 0 && !next.repeatBar),
      meter: !measure.timeSigChange || (index > 0 && meters[index - 1] !== meters[index]),
      cursor: cursor.measure >= 0 && cursor.measure <= chart.measures.length,
    };
    return Object.keys(rules).filter((rule) => !rules[rule]).map((rule) => `${rule} in bar ${index + 1}`);
  });
}

test('no run of keys makes a malformed chart', () => {
  for (let seed = 0; seed < RUNS; seed++) {
    const faults = [];
    randomSession(seed, ({ desk }) => faults.push(...faultsOf(desk)));
    expect({ seed, faults: faults.slice(0, 1) }).toEqual({ seed, faults: [] });
  }
});

const start = () => startHistory(openDesk(randomBlankChart(seededRandom(1))));
const chord = (note, quality) => [{ type: 'note', note }, { type: 'quality', quality }];

test('a root with its quality is one step, and undo returns the cursor to it', () => {
  const typed = [...chord('D', '-7'), ...chord('G', '7')].reduce(stepHistory, start());
  const { desk } = stepHistory(typed, { type: 'undo' });
  expect(desk.chart.measures.slice(0, 2).map(({ chords }) => chords.length)).toEqual([1, 0]);
  expect(desk.cursor).toEqual({ measure: 1, beat: 1 });
});

test('typing a title is one step, moving the cursor is none, and a new edit ends redo', () => {
  const titles = ['B', 'Bl', 'Blue'].map((title) => ({ type: 'details', details: { title } }));
  const typed = [...titles, { type: 'next-bar' }].reduce(stepHistory, start());
  expect(typed.past).toHaveLength(1);
  expect([{ type: 'undo' }, { type: 'no-chord' }].reduce(stepHistory, typed).future).toEqual([]);
});
