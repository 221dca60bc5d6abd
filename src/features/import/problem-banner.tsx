import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/notices';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

const MOST_LISTED = 300;

interface ProblemBannerProps {
  kind: 'error' | 'warning';
  title: string;
  problems: string[];
}

/** Shows the first problem, and the rest in a sheet. */
export function ProblemBanner({ kind, title, problems }: ProblemBannerProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (problems.length === 0) return null;
  const unlisted = problems.length - MOST_LISTED;
  return (
    <>
      <Banner kind={kind} title={title} detail={problems[0]}>
        {problems.length > 1 && <Button label={`Show all: ${title}`} text="All" look="quiet" onPress={() => setIsOpen(true)} />}
      </Banner>
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {problems.slice(0, MOST_LISTED).map((problem, index) => <Text key={index}>{problem}</Text>)}
        {unlisted > 0 && <Text tone="muted">{`And ${unlisted} more.`}</Text>}
      </Sheet>
    </>
  );
}
