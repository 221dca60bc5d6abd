import { useEffect, useRef, useState } from 'react';

import { OFFLINE_MESSAGE } from '@/lib/device/network';
import { messageOf } from '@/lib/state/errors';

import { incomingLink } from './incoming-link';
import { previewOf } from './preview';
import type { Preview } from './preview';
import { describeSkipped } from './problems';
import { fetchForumPage, forumAddressIn, OfflineError, pickFileText } from './sources';

const NOT_A_CHART = 'This link is not a valid chart';
const HOW_LINKS_LOOK = 'A chart link starts with irealb:// or irealbook://.';

export type Reading =
  | { status: 'idle' }
  | { status: 'busy'; label: string; fraction: number }
  | { status: 'failed'; title: string; detail?: string; retry?: () => void }
  | { status: 'found'; preview: Preview };

type Show = (reading: Reading) => void;
type LoadText = (show: Show) => Promise<string | null> | string;

interface LinkReading {
  reading: Reading;
  readPasted: (text: string) => void;
  readFile: () => void;
  reset: () => void;
}

async function readingOf(loadText: LoadText, show: Show): Promise<Reading> {
  const text = await loadText(show);
  if (text === null) return { status: 'idle' };
  const preview = await previewOf(text, (fraction) => show({ status: 'busy', label: 'Reading songs', fraction }));
  if (preview.songs.length > 0) return { status: 'found', preview };
  const detail = describeSkipped(preview.skipped.slice(0, 3)).join('\n') || HOW_LINKS_LOOK;
  return { status: 'failed', title: NOT_A_CHART, detail };
}

/** Only the latest reading is shown, so a slow forum never replaces what was pasted after it. */
function startReading(loadText: LoadText, latest: { current: number }, setReading: Show): void {
  const turn = ++latest.current;
  const show: Show = (reading) => turn === latest.current && setReading(reading);
  readingOf(loadText, show).then(show, (error: unknown) => {
    const retry = (): void => startReading(loadText, latest, setReading);
    const message = messageOf(error);
    if (error instanceof OfflineError) show({ status: 'failed', title: OFFLINE_MESSAGE, detail: message, retry });
    else show({ status: 'failed', title: message });
  });
}

function loadPasted(text: string, show: Show): Promise<string> | string {
  const address = forumAddressIn(text);
  if (!address) return text;
  show({ status: 'busy', label: 'Asking the forum', fraction: 0 });
  return fetchForumPage(address);
}

/** Turns pasted text, a forum address, a file or the link that opened the app into a preview. */
export function useLinkReading(): LinkReading {
  const [reading, setReading] = useState<Reading>({ status: 'idle' });
  const latest = useRef(0);

  useEffect(() => {
    function takeIncoming(): void {
      const link = incomingLink.get();
      if (link === null) return;
      incomingLink.set(null);
      startReading(() => link, latest, setReading);
    }
    takeIncoming();
    return incomingLink.subscribe(takeIncoming);
  }, []);

  return {
    reading,
    readPasted: (text) => startReading((show) => loadPasted(text, show), latest, setReading),
    readFile: () => startReading(pickFileText, latest, setReading),
    reset: () => startReading(async () => null, latest, setReading),
  };
}
