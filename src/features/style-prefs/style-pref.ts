import * as v from 'valibot';

import { DEFAULT_DRUM_LEVELS, DENSITIES, REGISTERS, plainSetup } from '@/lib/band/band-setup';
import type { BandSetup, PartSetup } from '@/lib/band/band-setup';
import { DRUM_GROUPS } from '@/lib/band/drum-keys';
import { PARTS, findSound } from '@/lib/band/sounds';
import type { Part } from '@/lib/band/sounds';
import type { Style } from '@/lib/band/styles';

const between = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const partChoicesSchema = v.partial(
  v.object({
    soundId: v.nullable(v.string()),
    volume: between(0, 100),
    pan: between(-100, 100),
    tone: between(-100, 100),
    room: between(0, 100),
    density: v.picklist(DENSITIES),
    register: v.picklist(REGISTERS),
  }),
);

export const stylePrefSchema = v.object({
  styleId: v.string(),
  parts: v.record(v.picklist(PARTS), partChoicesSchema),
  drumLevels: v.record(v.picklist(DRUM_GROUPS), between(0, 100)),
  updatedAt: v.number(),
});

/** Only what differs from the style's default, so that a better default in a later release still arrives. */
export type StylePref = v.InferOutput<typeof stylePrefSchema>;

export function defaultSetup(style: Style): BandSetup {
  return plainSetup(style.defaultSounds);
}

function canPlay(part: Part, soundId: string | null | undefined): soundId is string | null {
  return soundId === null ? part === 'layer' : findSound(soundId ?? '')?.parts.includes(part) === true;
}

export function mapParts<T>(valueOf: (part: Part) => T): Record<Part, T> {
  return Object.fromEntries(PARTS.map((part) => [part, valueOf(part)])) as Record<Part, T>;
}

export function setupFrom(style: Style, pref: StylePref | undefined): BandSetup {
  const { parts } = defaultSetup(style);
  const seat = (part: Part): PartSetup => {
    const { soundId, ...controls } = pref?.parts[part] ?? {};
    return { ...parts[part], ...controls, ...(canPlay(part, soundId) && { soundId }) };
  };
  return { parts: mapParts(seat), drumLevels: { ...DEFAULT_DRUM_LEVELS, ...pref?.drumLevels } };
}

function differences<T extends object>(chosen: T, usual: T): Partial<T> {
  return Object.fromEntries(Object.entries(chosen).filter(([name, value]) => usual[name as keyof T] !== value)) as Partial<T>;
}

export function prefFrom(style: Style, setup: BandSetup, updatedAt: number): StylePref {
  const usual = defaultSetup(style);
  return {
    styleId: style.id,
    parts: mapParts((part) => differences(setup.parts[part], usual.parts[part])),
    drumLevels: differences(setup.drumLevels, usual.drumLevels),
    updatedAt,
  };
}

export function withPart(setup: BandSetup, part: Part, patch: Partial<PartSetup>): BandSetup {
  return { ...setup, parts: { ...setup.parts, [part]: { ...setup.parts[part], ...patch } } };
}

export function differingParts(a: BandSetup, b: BandSetup): Part[] {
  const controls = ({ parts, drumLevels }: BandSetup, part: Part): object => ({ ...parts[part], ...(part === 'drums' && drumLevels) });
  const isHeard = (part: Part): boolean => a.parts[part].soundId !== null || b.parts[part].soundId !== null;
  return PARTS.filter((part) => isHeard(part) && Object.keys(differences(controls(a, part), controls(b, part))).length > 0);
}

export function customisedParts(style: Style, setup: BandSetup): Part[] {
  return differingParts(setup, defaultSetup(style));
}
