import { qualityOf } from '../chord-table';
import type { Harmony } from '../played-bar';
import { mod12, pitchClassOf } from '../pitch';
import type { NoteName } from '../pitch';
import { gripOn, NECKS, positionOf } from './fretboards';
import type { Fretboard, Frets, Grip } from './fretboards';

/**
 * The shapes that method books teach, by the tones of their quality, as `chord:frets:fingers`.
 * One with open strings serves only the chord that it names; the others slide to any root.
 */
const SHAPES: Record<Fretboard, Record<string, string>> = {
  guitar: {
    '3 5': 'C:x32010:032010 D:xx0232:000132 E:022100:023100 G:320003:210003 A:x02220:001230 '
      + 'F:133211:134211 Bb:x13331:012341 Eb:xx1343:001243 C/G:332010:342010 C/E:032010:032010 '
      + 'D/F#:200232:100243 D/A:x00232:000132 G/B:x20003:010003 G/D:xx0003:000003 A/E:002220:001230 F/C:x33211:034211',
    'b3 5': 'D:xx0231:000231 E:022000:023000 A:x02210:002310 F:133111:134111 Bb:x13321:013421 Eb:xx1342:001342 '
      + 'A/G:302210:402310 A/E:002210:002310 D/A:x00231:000231 E/D:xx0000:000000',
    '3 5 b7': 'C:x32310:032410 D:xx0212:000213 E:020100:020100 G:320001:320001 A:x02020:002030 B:x21202:021304 '
      + 'F:131211:131211 Bb:x13131:013141 Eb:xx1323:001324 F:1x121x:102430',
    'b3 5 b7': 'D:xx0211:000211 E:020000:020000 A:x02010:002010 F:131111:131111 Bb:x13121:013121 Eb:xx1322:001423',
    '3 5 7': 'C:x32000:032000 D:xx0222:000111 E:021100:031200 F:xx3210:003210 G:320002:320001 A:x02120:002130 '
      + 'F:1x221x:103420 Bb:x13231:013241 Eb:xx1333:001333',
    '3 5 6': 'C:x32210:042310 D:xx0202:000102 E:022120:023140 G:320000:210000 A:x02222:001111 '
      + 'F:1x021x:100320 F#:2x132x:201430 Bb:x13333:013333 Eb:xx1313:001314',
    'b3 5 6': 'D:xx0201:000201 E:022020:012030 A:x02212:002314 F:1x011x:100230 '
      + 'F#:2x122x:201340 C:x3x243:020143 Eb:xx1312:001312',
    'b3 b5 b7': 'D:xx0111:000111 E:010030:010030 F:1x110x:102300 A:x0101x:001020 '
      + 'F#:2x221x:203410 Bb:x1212x:013240 Eb:xx1222:001333',
    'b3 b5 bb7': 'D:xx0101:000102 E:012020:012030 F:1x010x:100200 F#:2x121x:201310 B:x2313x:023140 Eb:xx1212:001324',
    'b3 b5': 'D:xx0131:000131 A:x0121x:001320 Bb:x1232x:012430',
    '3 #5': 'D:xx0332:000231 E:032110:043120 G:321003:321004 A:x03221:004231 B:x2100x:021000 '
      + 'C:x3211x:032110 F:xx3221:004231',
    '4 5': 'D:xx0233:000134 E:022200:023400 A:x02230:001230 G:3x0013:300014 C:x33011:034011 '
      + 'F:133311:123411 Bb:x13341:012341',
    '2 5': 'D:xx0230:000130 A:x02200:001200 Bb:x13311:013411 Eb:xx1341:001341',
    '4 5 b7': 'D:xx0213:000214 E:020200:020300 A:x02030:002030 F:131311:131411 Bb:x13141:013141',
    '3 5 9': 'C:x32030:021030 G:3x0203:200103 F:xx3213:003214',
    '3 5 b7 9': 'E:020102:020103 B:x21222:021333 F:131213:131214',
    'b3 5 b7 9': 'E:020002:010003 C:x3133x:021340 F:131113:131114',
    'b3 5 b7 9 11': 'G:3x331x:203410 C:x31331:021341',
    '3 5 7 9': 'B:x2132x:021430',
    '3 5 6 9': 'B:x21122:021134 F#:211122:211134',
    '3 5 b7 9 13': 'F:1x123x:102340 Bb:x1x133:010234',
    '3 5 b7 b9': 'A:x02323:001324 B:x2121x:021310 F:131212:141213',
    '3 5 b7 #9': 'B:x2123x:021340',
    '3 #5 b7 #9': 'B:x21233:021344',
    '3 #5 b7': 'F:1x122x:102340',
    '4 5 b7 9': 'Bb:x11111:011111 G:3x321x:304210',
    '5': 'E:022xxx:012000 A:x022xx:001200 D:xx023x:000130 F:133xxx:134000 Bb:x133xx:013400',
  },
  ukulele: {
    '3 5': 'C:0003:0003 D:2220:1230 Eb:0331:0231 F:2010:2010 G:0232:0132 A:2100:2100 '
      + 'Bb:3211:3211 Db:1114:1114 Eb:3331:2341 Gb:3121:3121',
    'b3 5': 'C:0333:0123 C#:1104:1204 D:2210:2310 E:0432:0321 F:1013:1024 F#:2120:2130 G:0231:0231 A:2000:2000 '
      + 'Bb:3111:3111 Eb:3321:3421 G#:1342:1342',
    '3 5 b7': 'C:0001:0001 E:1202:1203 G:0212:0213 A:0100:0100 Bb:1211:1211 Db:1112:1112 F:2313:2314 Ab:1323:1324',
    'b3 5 b7': 'E:0202:0102 G:0211:0211 A:0000:0000 Bb:1111:1111 D:2213:2314 F:1313:1324 G#:1322:1423',
    '3 5 7': 'C:0002:0002 G:0222:0123 A:1100:1200 Bb:3210:3210 E:1302:1302 F:2413:2413 Db:1113:1113 Ab:1333:1234 '
      + 'B:4321:4321',
    '3 5 6': 'C:0000:0000 G:0202:0102 A:2120:2130 Bb:0211:0211 Db:1111:1111 F:2213:2314 Ab:1313:1324 B:1322:1423',
    'b3 b5 bb7': 'C#:0101:0102 E:0101:0102 G:0101:0102 Bb:0101:0102 D:1212:1324 F:1212:1324 G#:1212:1324 B:1212:1324',
    '4 5': 'C:0013:0013 D:0230:0120 F:3011:3011 G:0233:0123 A:2200:1200 Db:1124:1124 Eb:1341:1341 Gb:4122:4123 '
      + 'Ab:1344:1234 Bb:3311:3411',
    '3 5 b7 9': 'C:0201:0201 A:0102:0102 Db:1312:1312 E:1222:1234 G:2212:2314 Bb:1213:1213',
    '3 5 b7 b9': 'C:0101:0102 Eb:0101:0102 F#:0101:0102 A:0101:0102 Db:1212:1324 E:1212:1324 G:1212:1324 Bb:1212:1324',
  },
  banjo: {},
};

const OCTAVE_FRETS = 12;

export function familiarGrips(fretboard: Fretboard, { root, quality, bass }: Harmony): Grip[] {
  const entries = SHAPES[fretboard][qualityOf(quality).degrees.join(' ')]?.split(' ') ?? [];
  const open: Grip[] = [];
  const slid: Grip[] = [];
  for (const entry of entries) {
    const [chord, fretDigits, fingerDigits] = entry.split(':');
    const [ownRoot, ownBass] = chord.split('/').map((note) => pitchClassOf(note as NoteName));
    const shift = mod12(root - ownRoot);
    if (bass !== (ownBass === undefined ? null : mod12(ownBass + shift))) continue;

    const frets: Frets = fretDigits.split('').map((digit) => (digit === 'x' ? null : Number(digit)));
    const fingers = fingerDigits.split('').map(Number);
    if (!frets.includes(0)) {
      const move = positionOf(frets) + shift > OCTAVE_FRETS ? shift - OCTAVE_FRETS : shift;
      slid.push(gripOn(NECKS[fretboard], frets.map((fret) => (fret === null ? null : fret + move)), fingers));
    } else if (shift === 0) {
      open.push(gripOn(NECKS[fretboard], frets, fingers));
    }
  }
  return [...open, ...slid.sort((a, b) => distanceOf(a) - distanceOf(b))];
}

/** Players go a few frets up the neck for a fuller shape before they take one on the top strings. */
function distanceOf({ frets }: Grip): number {
  return positionOf(frets) + (frets[0] === null && frets[1] === null ? 5.5 : 0);
}
