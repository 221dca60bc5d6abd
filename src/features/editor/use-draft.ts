import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Chart } from '@/lib/music/song';

import { keepDraft, removeDraft } from './drafts';

const DRAFT_DELAY_MS = 300;

interface Draft {
  /** The latest edits are not on the device, so they would not outlive the app. */
  hasFailed: boolean;
  /** Forgets the draft for good, once the work is saved or given up. */
  end: () => Promise<void>;
}

/** Keeps `unsaved` on the device shortly after each edit, and at once when the screen or the app is left. */
export function useDraft(songId: string, unsaved: Chart | null): Draft {
  const [hasFailed, setHasFailed] = useState(false);
  const isEnded = useRef(false);

  const write = useEffectEvent(() => {
    if (isEnded.current) return;
    (unsaved ? keepDraft(songId, unsaved) : removeDraft(songId)).then(() => setHasFailed(false), () => setHasFailed(true));
  });
  useEffect(() => {
    const timer = setTimeout(() => write(), DRAFT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [unsaved]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => write());
    return () => {
      subscription.remove();
      write();
    };
  }, []);

  return {
    hasFailed: hasFailed && unsaved !== null,
    end() {
      isEnded.current = true;
      return removeDraft(songId);
    },
  };
}
