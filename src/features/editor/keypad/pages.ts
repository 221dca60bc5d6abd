import type { Send } from '../use-editor';

export type KeypadPage = 'chords' | 'qualities' | 'signs' | 'meter' | 'count' | 'bars';

export interface PageProps {
  send: Send;
  setPage: (page: KeypadPage) => void;
}

export function inRowsOf<T>(length: number, items: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / length) }, (_, row) => items.slice(row * length, (row + 1) * length));
}
