import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useReducer, useRef, useState } from 'react';

import { ask } from '@/components/ui/dialog';
import { goBack } from '@/components/ui/screen';
import { showError } from '@/components/ui/toast';
import { DEFAULT_STYLE_ID, styleOf } from '@/lib/band/styles';
import { interceptBrowserBack } from '@/lib/device/browser-back';
import { blankMeasures } from '@/lib/music/blank-forms';
import { barStart, openDesk } from '@/lib/music/editing/desk';
import type { Desk } from '@/lib/music/editing/desk';
import { startHistory, stepHistory } from '@/lib/music/editing/history';
import type { History, HistoryCommand } from '@/lib/music/editing/history';
import type { Chart, Song } from '@/lib/music/song';
import { validateChart } from '@/lib/music/validate';
import type { Problem } from '@/lib/music/validate';
import { messageOf } from '@/lib/state/errors';
import { createStore } from '@/lib/state/store';

import { NEW_SONG, findDraft } from './drafts';
import { saveChart } from './save-chart';
import { useDraft } from './use-draft';

const BLANK_CHART: Chart = {
  title: '',
  composer: '',
  styleId: DEFAULT_STYLE_ID,
  keyRoot: 'C',
  keyMode: 'major',
  tempo: styleOf(DEFAULT_STYLE_ID).tempo,
  timeSig: '4/4',
  measures: blankMeasures('free'),
};
const NO_PROBLEMS: Problem[] = [];

/** Outlives the screen, so that bars can be carried from one song to another. */
const clipboard = createStore<Desk['clipboard']>([]);

export type Send = (command: HistoryCommand) => void;
export type EditorView = 'details' | 'chords';

export interface Editor {
  history: History;
  send: Send;
  view: EditorView;
  setView: (view: EditorView) => void;
  problems: Problem[];
  /** The chart on screen is the draft of an earlier visit, not yet touched. */
  isRestored: boolean;
  hasDraftFailed: boolean;
  isSaving: boolean;
  saveFailure: string | null;
  save: () => void;
}

/** A restored draft is one undo step away from the saved song. */
function openHistory(opened: Chart, draft: Chart | undefined): History {
  const desk = openDesk(opened, clipboard.get());
  return draft ? { ...startHistory({ ...desk, chart: draft }), past: [desk] } : startHistory(desk);
}

/** One visit to the Editor, from opening `song` (or a blank one) to saving it or leaving. */
export function useEditor(song: Song | undefined): Editor {
  const songId = song?.id ?? NEW_SONG;
  const opened = song ?? BLANK_CHART;
  const [restored] = useState(() => findDraft(songId));
  const [history, send] = useReducer(stepHistory, restored, (draft) => openHistory(opened, draft));
  const [view, setView] = useState<EditorView>(song || restored?.title ? 'chords' : 'details');
  const [showsProblems, setShowsProblems] = useState(() => song !== undefined && validateChart(song, song).length > 0);
  const [isSaving, setIsSaving] = useState(false);
  const [saveFailure, setSaveFailure] = useState<string | null>(null);
  const mayLeave = useRef(false);
  const navigation = useNavigation();
  const { chart, clipboard: copied } = history.desk;
  const isChanged = chart !== opened;
  const draft = useDraft(songId, isChanged ? chart : null);
  useEffect(() => clipboard.set(copied), [copied]);

  function leave(go: () => void): void {
    mayLeave.current = true;
    draft.end().catch(showError);
    go();
  }

  function showProblem({ place }: Problem): void {
    setShowsProblems(true);
    setView(place === 'title' || place === 'tempo' ? 'details' : 'chords');
    if (typeof place === 'number') send({ type: 'point', cursor: barStart(place) });
  }

  function saveThen(go: (saved: Song) => void): void {
    send({ type: 'dismiss' });
    const [problem] = validateChart(chart, opened);
    if (problem) return showProblem(problem);
    setIsSaving(true);
    setSaveFailure(null);
    saveChart(chart, song).then(
      (saved) => leave(() => go(saved)),
      (error: unknown) => {
        setSaveFailure(messageOf(error));
        setIsSaving(false);
      },
    );
  }

  useEffect(() => (isChanged ? interceptBrowserBack(goBack) : undefined), [isChanged]);
  usePreventRemove(isChanged, async ({ data }) => {
    const go = (): void => navigation.dispatch(data.action);
    if (mayLeave.current) return go();
    const answer = await ask({
      title: 'Save your changes?',
      choices: [
        { value: 'save', label: 'Save and leave', look: 'primary' },
        { value: 'discard', label: 'Discard changes', look: 'danger' },
      ],
      cancelLabel: 'Keep editing',
    });
    if (answer === 'save') saveThen(go);
    if (answer === 'discard') leave(go);
  });

  return {
    history,
    send,
    view,
    setView,
    problems: showsProblems ? validateChart(chart, opened) : NO_PROBLEMS,
    isRestored: chart === restored,
    hasDraftFailed: draft.hasFailed,
    isSaving,
    saveFailure,
    save: () => saveThen(({ id }) => router.dismissTo({ pathname: '/song/[id]', params: { id } })),
  };
}
