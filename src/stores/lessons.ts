import { useSyncExternalStore } from 'react';
import { createStore, useStore } from 'zustand';

import { grewFrom, LESSONS } from '@/config/lessons';
import { isScatterModule, type ModuleId } from '@/config/modules';

import { applySetup, readSetup, subscriberOf } from './setups';

interface OpenLesson {
  index: number;
  /** Until the first step is taken, sentences that would answer the question are held back. */
  stage: 'predicting' | 'trying' | 'answered';
  /** On a phone the card can fold down to its steps, to leave room for the controls. */
  isFolded: boolean;
}

/** A module with no entry is still offering its first lesson. Nothing here is stored, so each launch offers it again. */
export const lessonStore = createStore<Partial<Record<ModuleId, OpenLesson | 'closed'>>>(() => ({}));

export function closeLesson(module: ModuleId): void {
  lessonStore.setState({ [module]: 'closed' });
}

/** Loading replaces the points that Correlation and Regression share, so it ends a lesson in either. */
export function closeLessonsBeforeLoad(module: ModuleId): void {
  const twin = module === 'correlation' ? 'regression' : 'correlation';
  if (isScatterModule(module) && lessonStore.getState()[twin]) closeLesson(twin);
  closeLesson(module);
}

export function openLesson(module: ModuleId, index: number, setupIndex = 0): void {
  closeLessonsBeforeLoad(module);
  applySetup(module, LESSONS[module][index].setups[setupIndex]);
  lessonStore.setState({ [module]: { index, stage: 'predicting', isFolded: false } });
  const unsubscribe = subscriberOf(module)(() => {
    unsubscribe();
    const lesson = lessonStore.getState()[module];
    if (typeof lesson === 'object' && lesson.stage === 'predicting')
      changeLesson(module, lesson, { stage: 'trying' });
  });
}

export function changeLesson(module: ModuleId, lesson: OpenLesson, change: Partial<OpenLesson>): void {
  lessonStore.setState({ [module]: { ...lesson, ...change } });
}

function useOpenLesson(module: ModuleId): OpenLesson | undefined {
  return useStore(lessonStore, ({ [module]: lesson }) => (lesson === 'closed' ? undefined : lesson));
}

/** Which of the open lesson's set-ups is on screen, or −1 once the user has left them all. */
export function useLessonSetupIndex(module: ModuleId): number {
  const lesson = useOpenLesson(module);
  return useSyncExternalStore(subscriberOf(module), () =>
    lesson
      ? LESSONS[module][lesson.index].setups.findIndex((setup) => grewFrom(setup, readSetup(module)))
      : -1,
  );
}

export function useAwaitsPrediction(module: ModuleId): boolean {
  return useOpenLesson(module)?.stage === 'predicting';
}

/** The control that the open lesson's steps ask for. */
export function useLessonControl(module: ModuleId): 'n' | 'alpha' | undefined {
  const lesson = useOpenLesson(module);
  return lesson && (LESSONS[module][lesson.index].control ?? 'n');
}
