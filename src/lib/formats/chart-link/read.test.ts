import { resolveHarmony } from '@/lib/music/harmony';
import { playOrder } from '@/lib/music/play-order';
import { chartOf } from '@test/support/links';

import { readChartLinks } from './read';
import { scramble } from './scramble';
import { writeChartLink } from './write';

const oldLink = (chart) => `irealbook://Song=Nobody Ann=Pop=C=n=${chart}`;
const songOf = (chart) => readChartLinks(oldLink(chart)).songs[0];
const orderOf = ({ measures }) => playOrder(measures, { isFirstPass: true, isLastPass: true }).map((index) => index + 1).join(' ');

function barsOf({ measures }) {
  const name = ({ beat, chord }) => (chord ? chord.root + chord.quality + (chord.bass ? `/${chord.bass}` : '') : 'NC') + (beat > 1 ? `@${beat}` : '');
  return resolveHarmony(measures).map((changes) => changes.map(name).join(' ')).join(' | ');
}

function newSong({ title = 'Song', key = 'C', target = '', chart = '[C   Z', tail = '=0=0' } = {}) {
  return `${title}=Nobody Ann==Bossa Nova=${key}=${target}=${scramble(chart)}=${tail}`;
}

describe('faults known from other readers', () => {
  test.each([
    ['bars after a closing double barline', '[T44C   |F   ]G7   |C   Z', 'C | F | G7 | C', '1 2 3 4'],
    ['bars after a repeat end, and long qualities', '{T44Dadd9   |A7susadd3   }G   |D   Z', 'Dadd9 | A7susadd3 | G | D', '1 2 1 2 3 4'],
    ['empty cells', '{T44G   |N1 D7  }        |N2  C |G   Z', 'G | D7 | C | G', '1 2 1 3 4'],
    ['segno and END letters', '[T44F   |SBb   |UC7  <Fine> ][D-   |G-7  <D.S. al Fine> Z', 'F | Bb | C7 | D- | G-7', '1 2 3 4 5 2 3'],
    ['h, alt and o^7', '[T44Dh7   |G7alt   |Co^7   |Bbh9   Z', 'Dh7 | G7alt | Co^7 | Bbh9', '1 2 3 4'],
    ['spacing in 12/8', '[T12Ab7  sA7,|lBb7 sB7,Bb7,|lEb7 Z', 'Ab7 A7@10 | Bb7 B7@7 Bb7@10 | Eb7', '1 2 3'],
    ['a blank bracket', '{T44C   |N1D-   }|N2E-   }|N3F   }|N0<*60 4.>G7   Z', 'C | D- | E- | F | G7', '1 2 1 3 1 4 1 5'],
    ['a jump on a repeat end', '[T44G  Q {C   |D7  <D.C. al Coda> }[QG6   Z', 'G | C | D7 | G6', '1 2 3 2 3 1 4'],
  ])('%s', (_, text, bars, order) => {
    const { chart, warnings } = songOf(text);
    expect([barsOf(chart), orderOf(chart), warnings]).toEqual([bars, order, []]);
  });

  test('an empty song does not stop its playlist', () => {
    const link = 'irealbook://Blank Page=Nobody Ann=Pop=C=n=  =Full Page=Nobody Ann=Pop=G=n=[T44G   |D   Z=Two Pages';
    expect(readChartLinks(link)).toMatchObject({
      songs: [{ index: 1, chart: { title: 'Full Page' } }],
      skipped: [{ index: 0, title: 'Blank Page', reason: 'It has no measures' }],
      playlistName: 'Two Pages',
    });
  });

  test('both parts of a split song play', () => {
    const link = 'irealbook://Long Road 1=Nobody Ann=Pop=C=n=[T44C   |G   }=Long Road 2=Nobody Ann=Pop=C=n=|N2F   |C   Z=Roads';
    const charts = readChartLinks(link).songs.map(({ chart }) => chart);
    expect(charts.map(orderOf)).toEqual(['1 2 1 2', '1 2']);
    expect(charts[0].measures[0].repeatStart).toBe(true);
  });
});

describe('bars', () => {
  test.each([
    ['C G |C,G', 'C G@3 | C G@3'],
    ['C D,G|C,D,G', 'C D@3 G@4 | C D@3 G@4'],
    ['C  G|CppG', 'C G@4 | C G@4'],
    ['T34C G |C,D,G ', 'C G@2.5 | C D@2 G@3'],
    ['T54C G ', 'C G@4'],
    ['T24C,D,E,F', 'C D@1.5 E@2 F@2.5'],
    ['C G | x  |p D |W/E,W  ', 'C G@3 | C G@3 | G D@3 | D/E D@2'],
    ['C|D|  r|    |E', 'C | D | C | D | E'],
    ['C|D|r][E', 'C | D | C | D | E'],
    ['Bb5,Cb,n,C*m7*/G', 'Bb5 Cb@2 NC@3 C-7/G@4'],
    ['Cm7|Cmaj7|Cdim|C7sus4|C7(b9)|C6/9|Cmin13', 'C-7 | C^7 | Co | C7sus | C7b9 | C69 | C-11'],
    ['CsusD7sE7altlF', 'Csus D7@2 E7alt@3 F@4'],
  ])('%s', (text, bars) => {
    const { chart, warnings } = songOf(`${text}Z`);
    expect([barsOf(chart), warnings]).toEqual([bars, []]);
  });

  test.each([
    ['C|D*odd*|E', 'C | NC | E', 'Measure 2: unknown chord "D*odd*" became N.C.'],
    ['C|D7b9b11|E', 'C | NC | E', 'Measure 2: unknown chord "D7b9b11" became N.C.'],
    ['C|H7|E', 'C | NC | E', 'Measure 2: unknown chord "H7" became N.C.'],
    ['C ?|E', 'C | E', 'Measure 1: unknown symbol "?" was skipped'],
    ['C<|E<Solos>', 'C | E', 'Measure 1: unknown symbol "<" was skipped'],
    ['C|    |E', 'C | E', 'Measure 2: a blank bar before it is not played'],
    ['x|E', 'NC | E', 'Measure 1: there is nothing to repeat, so it is N.C.'],
  ])('warns of %s', (text, bars, warning) => {
    const { chart, warnings } = songOf(`${text}Z`);
    expect([barsOf(chart), warnings]).toEqual([bars, [warning]]);
  });

  test('keeps alternates, texts and counts apart from the chords', () => {
    expect(songOf('*A{C (A7) <*608x><*12Solos>  }').chart.measures).toMatchObject([
      { sectionMark: 'A', repeatCount: 8, texts: ['Solos'], chords: [{ root: 'C' }], alternates: [{ beat: 2, root: 'A', quality: '7' }] },
    ]);
  });
});

describe('fields', () => {
  test('gives names as shown, the transposition, a tempo in range and the passes', () => {
    const link = `irealb://${newSong({ title: 'Quiet Road, The ', key: 'A-', target: '2', tail: 'Pop-Rock=360=5' })}`;
    expect(readChartLinks(link).songs[0]).toMatchObject({
      chart: { title: 'The Quiet Road', composer: 'Ann Nobody', keyMode: 'minor', styleId: 'rock', styleLabel: 'Bossa Nova', tempo: 300 },
      storedTitle: 'Quiet Road, The',
      transposition: 2,
      repeats: 5,
    });
  });

  test('takes the key and n in either order', () => {
    expect(readChartLinks('irealbook://Song==Pop=n=Eb=[EbZ').songs[0].chart).toMatchObject({ keyRoot: 'Eb', composer: '' });
  });

  test.each([
    ['an empty composer', newSong().replace('Nobody Ann', '')],
    ['= in a title', newSong({ title: 'E=mc2' })],
    ['= in a comment', newSong({ chart: '[C<q=120>   Z' })],
    ['no fields after the chart', newSong().replace('==0=0', '')],
    ['no transposition field', newSong().replace('=C==', '=C=')],
  ])('reads a song with %s, and its neighbours', (_, odd) => {
    const { songs, skipped, playlistName } = readChartLinks(`irealb://${newSong({ title: 'One' })}===${odd}===${newSong({ title: 'Three' })}===Set`);
    expect(songs.map(({ chart }) => `${barsOf(chart)} ${chart.styleId}`)).toEqual(Array(3).fill('C bossa-nova'));
    expect([songs[0].chart.title, songs[2].chart.title, skipped, playlistName]).toEqual(['One', 'Three', [], 'Set']);
  });

  test.each([
    `irealb://${newSong()}===Wreck=Nobody===${newSong()}===Set`,
    'irealbook://Song=A=Pop=C=n=[CZ=Wreck=Nobody=Song=A=Pop=C=n=[CZ=Set',
  ])('names a damaged song and reads on', (link) => {
    const { songs, skipped } = readChartLinks(link);
    expect([songs.length, skipped]).toEqual([2, [{ index: 1, title: 'Wreck', reason: 'Its part of the link is damaged' }]]);
  });
});

describe('a link cut short', () => {
  const charts = ['First', 'Sécond'].map((title) => chartOf('{*AC^7 A7 |D-7 G7 |E-7 A7 |D-7 G7 }[*BF^7   |F-6   |E-7 A7 |D-7 G7 Z', { title }));
  const link = writeChartLink(charts, 'Set');

  test('never gives part of a song, and names the song that it ends in', () => {
    const second = { from: link.indexOf('cond=') + 5, to: link.lastIndexOf('=120=') + 4 };
    for (let length = 0; length <= link.length; length++) {
      const { songs, skipped } = readChartLinks(link.slice(0, length));
      expect(songs.map(({ chart }) => chart)).toEqual(charts.slice(0, songs.length));
      if (length >= second.from && length <= second.to) {
        expect(skipped).toEqual([{ index: 1, title: 'Sécond', reason: 'The link is cut short in this song' }]);
      }
    }
  });

  test('is suspected in the older format where the chart has no last barline', () => {
    expect(songOf('[C   |F   |G').warnings).toEqual([expect.stringContaining('may be cut short')]);
  });
});
