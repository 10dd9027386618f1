import { createStore, useStore } from 'zustand';

import { LESSONS } from '@/config/lessons';
import { isScatterModule, type ModuleId } from '@/config/modules';

import { applySetup } from './setups';

interface OpenLesson {
  index: number;
  setupIndex: number;
  isAnswerShown: boolean;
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
  lessonStore.setState({ [module]: { index, setupIndex, isAnswerShown: false } });
}

export function showAnswer(module: ModuleId, lesson: OpenLesson): void {
  lessonStore.setState({ [module]: { ...lesson, isAnswerShown: true } });
}

export function useIsAnswerHidden(module: ModuleId): boolean {
  return useStore(lessonStore, ({ [module]: lesson }) => typeof lesson === 'object' && !lesson.isAnswerShown);
}

/** The control that the open lesson's steps ask for. */
export function useLessonControl(module: ModuleId): 'n' | 'alpha' | undefined {
  return useStore(lessonStore, ({ [module]: lesson }) =>
    typeof lesson === 'object' ? (LESSONS[module][lesson.index].control ?? 'n') : undefined,
  );
}
