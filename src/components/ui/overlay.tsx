import { useEffect, useEffectEvent } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'tamagui';

import { useColors } from '@/hooks/use-colors';

import { dismissNews } from './toast';

const LAYERS = { sheet: 100, dialog: 200 } as const;

/** Android's back button, or Escape in a browser. */
function listenForDismissal(dismiss: () => void): () => void {
  if (Platform.OS === 'web') {
    const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && dismiss());
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}

interface OverlayProps {
  kind: keyof typeof LAYERS;
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Dims the app behind a sheet or dialog. It is not a native modal, because iOS refuses to present the
 * share sheet, a picker or a second modal while one of those is closing.
 */
export function Overlay({ kind, label, onDismiss, children }: OverlayProps): ReactElement {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => listenForDismissal(() => dismiss()), []);
  useEffect(dismissNews, []);
  return (
    <Portal zIndex={LAYERS[kind]}>
      <View role="dialog" aria-label={label} aria-modal onAccessibilityEscape={onDismiss} style={styles.cover}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={[styles.cover, { backgroundColor: useColors().scrim }]} />
        <KeyboardAvoidingView behavior="padding" style={[styles.stage, kind === 'dialog' && styles.centred]}>
          {children}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'auto' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center' },
});
