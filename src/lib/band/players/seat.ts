import type { BandSetup, Register } from '../band-setup';
import type { Seat } from '../harmony/voicing';
import type { Scene } from '../scene';
import { soundOf } from '../sounds';
import type { Sound } from '../sounds';

export type ChordPart = 'chords' | 'layer';

const REGISTER_SHIFTS: Record<Register, number> = { low: -5, middle: 0, high: 7 };
const FRETTED_CENTRES = { guitar: 56, ukulele: 67, banjo: 59 };
const LAYER_ABOVE_CENTRE = 75;
const LAYER_BELOW_CENTRE = 57;

function centreOf({ fretboard, range }: Sound): number {
  return fretboard ? FRETTED_CENTRES[fretboard] : Math.max(61, range[0] + 14);
}

/** The layer sits above the chords, or below those of a high instrument. */
function layerCentre(sound: Sound, chordSoundId: string | null): number {
  const isUnder = chordSoundId !== null && centreOf(soundOf(chordSoundId)) > 64 && centreOf(sound) <= 64;
  return isUnder ? LAYER_BELOW_CENTRE : sound.fretboard ? 70 : LAYER_ABOVE_CENTRE;
}

export function seatOf({ groove }: Scene, part: ChordPart, sound: Sound, { parts }: BandSetup): Seat {
  const { density, register } = parts[part];
  const isLayer = part === 'layer';
  const isLush = groove.isLush === true;
  const fullVoices = isLayer ? 3 : sound.fretboard === 'guitar' && !isLush ? 5 : 4;
  return {
    sound,
    voices: density === 'sparse' ? fullVoices - 1 : fullVoices,
    centre: (isLayer ? layerCentre(sound, parts.chords.soundId) : centreOf(sound)) + REGISTER_SHIFTS[register],
    isLush,
    isLayer,
  };
}

/** Organs, strings and pads hold their chords, unless the style asks this one for its rhythm. */
export function isHolding({ groove }: Scene, { technique, id }: Sound): boolean {
  return technique === 'sustain' && !groove.pulsedSounds?.includes(id);
}
