import { audioDevice } from '@/lib/device/audio-output';
import { beginAudioSession } from '@/lib/device/audio-session';
import { loadBank } from '@/lib/device/sound-bank';
import type { Arrangement } from '@/lib/sampler/renderer';

import { hasSameSounds, isSameArrangement } from './arrangement';
import { createScheduler } from './scheduler';
import type { Scheduler, SchedulerEvents } from './scheduler';

/** A scheduler that fetches its own sounds, so that it can be told anything at any time. */
export interface Performance extends Scheduler {
  /** The latest asked for, which may not be heard yet. */
  readonly arrangement: Arrangement;
}

export function createPerformance(opening: Arrangement, events: SchedulerEvents): Performance {
  let wanted = opening;
  let scheduler: Scheduler | null = null;
  let loaded: Arrangement | null = null;
  let state: 'waiting' | 'playing' | 'closed' = 'waiting';

  function close(): void {
    state = 'closed';
    scheduler?.close();
  }

  const ownEvents: SchedulerEvents = {
    ...events,
    onInterrupted() {
      state = 'waiting';
      events.onInterrupted();
    },
    onEnd(error) {
      if (state === 'closed') return;
      close();
      events.onEnd(error);
    },
  };

  function catchUp(): void {
    const arrangement = wanted;
    Promise.all([loadBank(arrangement.setup), beginAudioSession()])
      .then(([bank]) => {
        if (state === 'closed' || arrangement !== wanted) return;
        loaded = arrangement;
        if (scheduler) scheduler.change(arrangement);
        else scheduler = createScheduler(bank, arrangement, audioDevice, ownEvents);
        if (state === 'playing') scheduler.play();
      })
      .catch(ownEvents.onEnd);
  }
  catchUp();

  // Where they can, `play` and `change` act at once: a promise would put the sound behind the redraw of the same tap.
  return {
    get arrangement() {
      return wanted;
    },
    play() {
      if (state === 'closed') return;
      state = 'playing';
      if (loaded === wanted) scheduler?.play();
      else catchUp();
    },
    pause() {
      if (state === 'closed') return;
      state = 'waiting';
      scheduler?.pause();
    },
    change(arrangement) {
      if (isSameArrangement(arrangement, wanted)) return;
      wanted = arrangement;
      if (!loaded || !hasSameSounds(loaded.setup, wanted.setup)) return catchUp();
      loaded = wanted;
      scheduler?.change(wanted);
    },
    close,
  };
}
