// Writes what the room adds to each key of each chord sound. Run it after changing a sound, the room or a part's place.
import { writeFileSync } from 'node:fs';

import { SOUNDS } from '@/lib/band/sounds';

import { nodeBank } from './node-bank';
import { measureRoomGain } from './room-gain';

const bank = nodeBank();
const lines = (['chords', 'layer'] as const).flatMap((part) => (
  SOUNDS.filter(({ parts }) => parts.includes(part)).map(({ id, range: [lowest, highest] }) => {
    const gains = Array.from({ length: highest - lowest + 1 }, (_, step) => measureRoomGain(bank, part, id, lowest + step));
    return `  "${part} ${id}": ${JSON.stringify(gains)}`;
  })
));

writeFileSync('src/lib/sampler/room-gains.json', `{\n${lines.join(',\n')}\n}\n`);
