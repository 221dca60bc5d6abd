import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';

import { EXERCISES } from '@/lib/music/exercises/exercises';

import { MeasureGrid } from './measure-grid';

const STEP_MS = 200;
const UNSEEN = { position: 'fixed', top: 0, width: '100%', height: 600, display: 'flex', visibility: 'hidden' } satisfies CSSProperties;
const FULL_CHART = EXERCISES.find(({ measures }) => measures.length >= 32) ?? EXERCISES[0];
const ignore = (): void => undefined;

/** A browser compiles code as it first runs it. Drawing one chart unseen, in spare time, spares the first real one that wait. */
export function GridWarmUp(): ReactElement | null {
  const [step, setStep] = useState<'waiting' | 'drawing' | 'done'>('waiting');
  const isWanted = useIsFocused() && step !== 'done';
  useEffect(() => {
    if (!isWanted) return;
    const timer = setTimeout(() => startTransition(() => setStep(step === 'waiting' ? 'drawing' : 'done')), STEP_MS);
    return () => clearTimeout(timer);
  }, [step, isWanted]);
  if (!isWanted || step !== 'drawing') return null;
  return (
    <div style={UNSEEN}>
      <MeasureGrid chart={FULL_CHART} fitHeight={UNSEEN.height} onSweep={ignore} />
    </div>
  );
}
