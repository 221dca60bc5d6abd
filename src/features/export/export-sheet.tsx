import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { SettingsCard } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Banner } from '@/components/ui/notices';
import { ActionRow } from '@/components/ui/setting-row';
import { Sheet } from '@/components/ui/sheet';
import { shareCharts } from '@/features/share/share-charts';
import { useSong } from '@/features/songs/store';
import { messageOf } from '@/lib/state/errors';

import { cancelExport, runExport, useExportJob } from './export-job';
import type { OnProgress } from './export-job';
import { ExportProgress } from './export-progress';
import { exportPdf, printChart } from './pdf';
import { requireSong } from './shown-chart';
import { shareAudio, shareMidi, shareMusicXml } from './song-files';

interface Choice {
  label: string;
  icon: IconName;
  run: (songId: string, onProgress: OnProgress) => Promise<void>;
}

const GROUPS: { title: string; note?: string; choices: Choice[] }[] = [
  {
    title: 'Chart',
    choices: [
      { label: 'Share link', icon: 'link-outline', run: async (songId) => shareCharts([requireSong(songId)]) },
      { label: 'PDF', icon: 'document-text-outline', run: exportPdf },
      { label: 'Print', icon: 'print-outline', run: printChart },
      { label: 'MusicXML', icon: 'musical-notes-outline', run: shareMusicXml },
    ],
  },
  {
    title: 'Band',
    note: 'As the Player would play it, with your sounds, repeats and loop. AAC is a quarter of the size of WAV.',
    choices: [
      { label: 'WAV', icon: 'pulse-outline', run: (songId, onProgress) => shareAudio(songId, 'wav', onProgress) },
      { label: 'AAC', icon: 'headset-outline', run: (songId, onProgress) => shareAudio(songId, 'aac', onProgress) },
      { label: 'MIDI', icon: 'options-outline', run: shareMidi },
    ],
  },
];

interface ExportSheetProps {
  songId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Closing it cancels an export that is under way. */
export function ExportSheet({ isOpen, ...props }: ExportSheetProps): ReactElement | null {
  return isOpen ? <OpenExportSheet {...props} /> : null;
}

function OpenExportSheet({ songId, onClose }: Omit<ExportSheetProps, 'isOpen'>): ReactElement {
  const title = useSong(songId)?.title;
  const job = useExportJob();
  const [failure, setFailure] = useState<string | null>(null);
  useEffect(() => cancelExport, []);

  function choose({ label, run }: Choice): void {
    setFailure(null);
    runExport(label, (onProgress) => run(songId, onProgress)).then(
      (isFinished) => isFinished && onClose(),
      (error: unknown) => setFailure(messageOf(error)),
    );
  }

  const progress = job && job.percent !== null && <ExportProgress label={job.label} percent={job.percent} />;
  const banner = failure !== null && <YStack flex={1}><Banner title="Nothing was exported" detail={failure} /></YStack>;
  return (
    <Sheet isOpen title="Share and export" subtitle={title} onClose={onClose} footer={progress || banner}>
      {GROUPS.map(({ choices, ...group }) => (
        <SettingsCard key={group.title} {...group}>
          {choices.map((choice) => (
            <ActionRow
              key={choice.label}
              label={choice.label}
              icon={choice.icon}
              isBusy={job?.label === choice.label}
              isDisabled={job !== null && job.label !== choice.label}
              onPress={() => choose(choice)}
            />
          ))}
        </SettingsCard>
      ))}
    </Sheet>
  );
}
