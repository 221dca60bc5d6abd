import type { BandSetup, Register } from '../band-setup';
import type { Seat } from '../harmony/voicing';
import type { Scene } from '../scene';
import { soundOf } from '../sounds';
import type { Sound } from '../sounds';

export type ChordPart = 'chords' | 'layer';

const REGISTER_SHIFTS: Record<Register, number> = { low: -8, middle: 0, high: 7 };
const FRETTED_CENTRES = { guitar: 56, ukulele: 67, banjo: 59 };
const TOP_STRINGS_CENTRE = 67;
/** An instrument centred above this key is a high one. */
const HIGH_CENTRE = 64;
const LAYER_ABOVE_CENTRE = 75;
const LAYER_SOARING_CENTRE = 78;
const LAYER_BELOW_CENTRE = 57;

function centreOf({ fretboard, range }: Sound): number {
  return fretboard ? FRETTED_CENTRES[fretboard] : Math.max(61, range[0] + 14);
}

function hasSmallGrips({ groove }: Scene, { fretboard }: Sound): boolean {
  return fretboard === 'guitar' && groove.hasSmallGrips === true;
}

/** The layer sits above the chords, or below those of a high instrument. Held chords soar over a guitar's small grips. */
function layerCentre(scene: Scene, sound: Sound, chordSoundId: string | null): number {
  const above = sound.fretboard ? 70 : LAYER_ABOVE_CENTRE;
  if (chordSoundId === null) return above;
  const chordSound = soundOf(chordSoundId);
  const isSmall = hasSmallGrips(scene, chordSound);
  if (isSmall && (isHolding(scene, sound) || centreOf(sound) > HIGH_CENTRE)) return LAYER_SOARING_CENTRE;
  const isHighMontuno = scene.groove.isMontuno && !chordSound.fretboard && !isHolding(scene, chordSound);
  return (isSmall || isHighMontuno || centreOf(chordSound) > HIGH_CENTRE) && centreOf(sound) <= HIGH_CENTRE ? LAYER_BELOW_CENTRE : above;
}

export function seatOf(scene: Scene, part: ChordPart, sound: Sound, { parts }: BandSetup): Seat {
  const { density, register } = parts[part];
  const isLayer = part === 'layer';
  const isLush = scene.groove.isLush === true;
  const isGuitar = sound.fretboard === 'guitar';
  const centre = isLayer ? layerCentre(scene, sound, parts.chords.soundId)
    : hasSmallGrips(scene, sound) ? TOP_STRINGS_CENTRE : centreOf(sound);
  const isOnTopStrings = isGuitar && centre > HIGH_CENTRE;
  const fullVoices = isLayer ? 3 : !isGuitar || isLush ? 4 : isOnTopStrings ? 3 : 5;
  return {
    sound,
    voices: density === 'sparse' ? fullVoices - 1 : fullVoices,
    centre: centre + REGISTER_SHIFTS[register],
    isLush,
    isLayer,
    isOnTopStrings,
    isOnLowStrings: register === 'low' && !isOnTopStrings,
  };
}

/** Organs, strings and pads hold their chords, unless the style asks this one for its rhythm. */
export function isHolding({ groove }: Scene, { technique, id }: Sound): boolean {
  return technique === 'sustain' && !groove.pulsedSounds?.includes(id);
}
