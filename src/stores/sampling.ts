import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_MEANS,
  DEFAULT_PROPORTIONS,
  populationFor,
  type PopulationChoice,
  type SamplingParams,
} from '@/config/populations';
import { alters } from '@/models/parameters';
import { drawSamples, startRun, type SamplingRun } from '@/models/sampling';
import { systemRandom } from '@/stats/random';

type RunChange = PopulationChoice | { n: number };

export interface SamplingState {
  params: SamplingParams;
  run: SamplingRun;
  /** The run that the last change ended, kept for comparison. */
  earlier?: SamplingRun;
  /** A change that would clear the run, waiting for an answer. */
  pending?: RunChange;
  draw(samples: number): void;
  reset(): void;
  /** Follows a slider while there is nothing to lose. */
  preview(change: RunChange): void;
  request(change: RunChange): void;
  answer(isConfirmed: boolean): void;
  show(change: Partial<Pick<SamplingParams, 'overlay' | 'zoom'>>): void;
  load(params: SamplingParams): void;
}

export type SamplingStore = StoreApi<SamplingState>;

function fresh(params: SamplingParams): Pick<SamplingState, 'params' | 'run' | 'earlier' | 'pending'> {
  return { params, run: startRun(populationFor(params), params.n), earlier: undefined, pending: undefined };
}

function createSamplingStore(defaults: SamplingParams): SamplingStore {
  return createStore<SamplingState>((set, get) => {
    const isEmpty = (): boolean => get().run.moments.count === 0;
    const apply = (change: RunChange): void =>
      set(({ params, run, earlier }) => ({
        ...fresh({ ...params, ...change }),
        earlier: isEmpty() ? earlier : run,
      }));

    return {
      ...fresh(defaults),
      draw(samples) {
        // The tap that applied a typed n has raised the question, and must not draw with the old n.
        if (!get().pending) set({ run: drawSamples(get().run, samples, systemRandom) });
      },
      reset: () => set(({ params, pending }) => fresh({ ...params, ...pending })),
      preview(change) {
        if (isEmpty() && alters(get().params, change)) apply(change);
      },
      request(latest) {
        // One tap can apply a typed n and step p, and the question must cover both.
        const change = { ...get().pending, ...latest };
        if (!alters(get().params, change)) set({ pending: undefined });
        else if (isEmpty()) apply(change);
        else set({ pending: change });
      },
      answer(isConfirmed) {
        const { pending } = get();
        if (pending && isConfirmed) apply(pending);
        else set({ pending: undefined });
      },
      show: (change) => set(({ params }) => ({ params: { ...params, ...change } })),
      load: (params) => set(fresh(params)),
    };
  });
}

export const samplingStores = {
  cltMean: createSamplingStore(DEFAULT_MEANS),
  cltProp: createSamplingStore(DEFAULT_PROPORTIONS),
};
