import { applyCommand } from './commands';
import type { Command } from './commands';
import { openDesk } from './desk';
import type { Desk } from './desk';
import { Refusal } from './refusal';

const MAX_UNDO_STEPS = 500;

type Snapshot = Pick<Desk, 'chart' | 'cursor' | 'line'>;

export interface History {
  desk: Desk;
  past: readonly Snapshot[];
  future: readonly Snapshot[];
  /** Names the edit under way, which a command of the same name continues instead of adding an undo step. */
  openEdit: string | null;
  /** Why the last command did nothing. */
  refusal: string | null;
}

export type HistoryCommand = Command | { type: 'undo' } | { type: 'redo' };

export function startHistory(desk: Desk): History {
  return { desk, past: [], future: [], openEdit: null, refusal: null };
}

function snapshotOf({ chart, cursor, line }: Desk): Snapshot {
  return { chart, cursor, line };
}

/** A root with its quality is one step, and so is a run of typing in one field. */
function editName({ cursor }: Desk, command: Command): string | null {
  if (command.type === 'details') return Object.keys(command.details).join();
  return command.type === 'note' || command.type === 'quality' ? `${cursor.measure}:${cursor.beat}` : null;
}

function perform(history: History, command: Command): History {
  const desk = applyCommand(history.desk, command);
  if (desk.chart === history.desk.chart) return { ...history, desk, openEdit: null, refusal: null };
  const openEdit = editName(history.desk, command);
  const isContinued = openEdit !== null && openEdit === history.openEdit;
  const past = isContinued ? history.past : [...history.past.slice(1 - MAX_UNDO_STEPS), snapshotOf(history.desk)];
  return { desk, past, future: [], openEdit, refusal: null };
}

function travel(history: History, from: 'past' | 'future', to: 'past' | 'future'): History {
  const snapshot = history[from][history[from].length - 1];
  if (!snapshot) return history;
  return {
    ...startHistory({ ...openDesk(snapshot.chart, history.desk.clipboard), ...snapshot }),
    [from]: history[from].slice(0, -1),
    [to]: [...history[to], snapshotOf(history.desk)],
  };
}

export function stepHistory(history: History, command: HistoryCommand): History {
  if (command.type === 'undo') return travel(history, 'past', 'future');
  if (command.type === 'redo') return travel(history, 'future', 'past');
  try {
    return perform(history, command);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { ...perform(history, { type: 'dismiss' }), refusal: error.message };
  }
}
