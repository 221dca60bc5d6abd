import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_WIDTH, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { useWindowShape } from '@/hooks/use-window-shape';

import { IconButton } from './icon-button';
import { Text } from './text';

/** A screen opened by a link has nothing behind it, so it returns to the Library. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  /** Uses the whole width of a tablet, as charts do. */
  isWide?: boolean;
  children: ReactNode;
}

/** A centred column clear of the notch and the keyboard. Its content keeps clear of the home bar itself. */
export function Screen({ isWide, children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const page = { backgroundColor: useColors().page, paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, page]}>
      <View style={[styles.column, !isWide && { maxWidth: MAX_WIDTH.page }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's own page: a large title and no way back. */
  isRoot?: boolean;
  onBack?: () => void;
  /** Buttons at the end. */
  children?: ReactNode;
}

export function Header({ title, subtitle, isRoot, onBack = goBack, children }: HeaderProps): ReactElement {
  const { isPhoneLandscape } = useWindowShape();
  return (
    <View style={[styles.header, isPhoneLandscape && styles.lowHeader]}>
      {!isRoot && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <View style={[styles.titles, isRoot && styles.rootTitles]}>
        <Text role="heading" variant={isRoot ? 'page' : subtitle ? 'title' : 'section'} numberOfLines={1}>{title}</Text>
        {Boolean(subtitle) && <Text variant="detail" tone="muted" numberOfLines={1}>{subtitle}</Text>}
      </View>
      {children}
    </View>
  );
}

interface ScrollBodyProps {
  /** The height of whatever floats over the end of the content. */
  clearance?: number;
  children: ReactNode;
}

/** A screen's scrolling stack of cards. */
export function ScrollBody({ clearance = 0, children }: ScrollBodyProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + clearance + SPACE.xl;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.body, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  lowHeader: { paddingVertical: 2 },
  titles: { flex: 1, paddingHorizontal: SPACE.sm },
  rootTitles: { paddingHorizontal: SPACE.xs },
  body: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.lg },
});
