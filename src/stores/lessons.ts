import { createStore, useStore } from 'zustand';

import { grewFrom, LESSONS } from '@/config/lessons';
import { isScatterModule, type ModuleId } from '@/config/modules';
import { alters } from '@/models/parameters';

import { applySetup, useSetupFact } from './setups';

interface OpenLesson {
  index: number;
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
  lessonStore.setState({ [module]: { index, isAnswerShown: false } });
}

export function showAnswer(module: ModuleId, lesson: OpenLesson): void {
  lessonStore.setState({ [module]: { ...lesson, isAnswerShown: true } });
}

function useOpenLesson(module: ModuleId): OpenLesson | undefined {
  return useStore(lessonStore, ({ [module]: lesson }) => (lesson === 'closed' ? undefined : lesson));
}

/** Which of the open lesson's set-ups is on screen, or −1 once the user has left them all. */
export function useLessonSetupIndex(module: ModuleId): number {
  const lesson = useOpenLesson(module);
  return useSetupFact(module, (current) =>
    lesson ? LESSONS[module][lesson.index].setups.findIndex((setup) => grewFrom(setup, current)) : -1,
  );
}

/** True until the open lesson's answer is shown or any parameter is changed. */
export function useAwaitsPrediction(module: ModuleId): boolean {
  const lesson = useOpenLesson(module);
  return useSetupFact(
    module,
    (current) => lesson?.isAnswerShown === false && !alters(current, LESSONS[module][lesson.index].setups[0]),
  );
}

/** The control that the open lesson's steps ask for. */
export function useLessonControl(module: ModuleId): 'n' | 'alpha' | undefined {
  const lesson = useOpenLesson(module);
  return lesson && (LESSONS[module][lesson.index].control ?? 'n');
}
