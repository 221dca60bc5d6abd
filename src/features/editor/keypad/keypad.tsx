import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { TOUCH_SIZE } from '@/constants/metrics';
import { useIsPastFirstFrame } from '@/hooks/use-first-frame';
import { useWindowShape } from '@/hooks/use-window-shape';
import { rangeOf, slotAtCursor } from '@/lib/music/editing/desk';
import type { Desk } from '@/lib/music/editing/desk';
import { meterAt } from '@/lib/music/editing/measures';
import { signIn } from '@/lib/music/editing/signs';
import type { Horn } from '@/lib/music/transpose';

import { BarsPage } from './bars-page';
import { ChordRows, NoteRows } from './chords-page';
import { CountPage, MeterPage } from './choice-pages';
import { Key, KeyRow } from './key';
import type { KeypadPage, PageProps } from './pages';
import { QualitiesPage } from './qualities-page';
import { SignsPage } from './signs-page';

const ROW_COUNT = 6;
const TALLEST_ROW = 56;

const TABS: { label: string; pages: KeypadPage[] }[] = [
  { label: 'Chords', pages: ['chords', 'qualities'] },
  { label: 'Signs', pages: ['signs', 'meter', 'count'] },
  { label: 'Bars', pages: ['bars'] },
];

interface KeypadProps extends PageProps {
  desk: Desk;
  horn: Horn;
  page: KeypadPage;
}

function TopRow({ page, setPage, send }: PageProps & { page: KeypadPage }): ReactElement {
  return (
    <KeyRow>
      {TABS.map(({ label, pages }) => (
        <Key key={label} label={label} text={label} look="tool" span={4 / 3} isOn={pages.includes(page)} onPress={() => setPage(pages[0])} />
      ))}
      <Key label="Previous beat" icon="chevron-back" look="tool" onPress={() => send({ type: 'step', direction: -1 })} />
      <Key label="Next beat" icon="chevron-forward" look="tool" onPress={() => send({ type: 'step', direction: 1 })} />
      <Key label="Erase" icon="backspace-outline" look="tool" onPress={() => send({ type: 'erase' })} />
    </KeyRow>
  );
}

function PageContent({ isShown, children }: { isShown: boolean; children: ReactNode }): ReactElement {
  const isBuilt = useIsPastFirstFrame();
  return (
    <View aria-hidden={!isShown} style={[StyleSheet.absoluteFill, !isShown && styles.unseen]}>
      {(isShown || isBuilt) && children}
    </View>
  );
}

/** A page is built in spare time and then waits unseen and unchanged, so that neither turning to it nor typing is slowed. */
const Page = memo(PageContent, (before, after) => !before.isShown && !after.isShown);

/** Every page has the same height, so the grid holds still. Pages take plain values, so typing redraws few keys. */
export function Keypad({ desk, horn, page, setPage, send }: KeypadProps): ReactElement {
  const { chart, selection, clipboard } = desk;
  const range = rangeOf(desk);
  const actions = { send, setPage };
  const { width, height } = useWindowShape();
  const rowHeight = Math.min(TALLEST_ROW, Math.max(TOUCH_SIZE + 2, Math.floor(height / (width > height ? 7 : 17))));
  return (
    <View role="toolbar" aria-label="Keypad" style={{ height: ROW_COUNT * rowHeight }}>
      <TopRow page={page} {...actions} />
      <View style={styles.pages}>
        <Page isShown={page === 'chords'}>
          <NoteRows keyRoot={chart.keyRoot} keyMode={chart.keyMode} horn={horn} root={slotAtCursor(desk)?.root ?? null} send={send} />
          <ChordRows isBass={desk.noteRole === 'bass'} isAlternate={desk.line === 'alternates'} {...actions} />
        </Page>
        <Page isShown={page === 'qualities'}>
          <QualitiesPage {...actions} />
        </Page>
        <Page isShown={page === 'signs'}>
          <SignsPage chart={chart} range={range} {...actions} />
        </Page>
        <Page isShown={page === 'bars'}>
          <BarsPage isSelecting={selection !== null} copiedCount={clipboard.length} send={send} />
        </Page>
        {page === 'meter' && <MeterPage current={meterAt(chart, range.start)} {...actions} />}
        {page === 'count' && <CountPage current={signIn(chart, range, 'repeatCount')} {...actions} />}
      </View>
    </View>
  );
}

/** A browser keeps the layout of such a page, and takes it from the pointer and the Tab key without restyling it. */
const UNSEEN_IN_BROWSER = { contentVisibility: 'hidden', zIndex: -1 };

const styles = StyleSheet.create({
  pages: { flex: ROW_COUNT - 1 },
  unseen: Platform.OS === 'web' ? UNSEEN_IN_BROWSER : { opacity: 0, pointerEvents: 'none' },
});
