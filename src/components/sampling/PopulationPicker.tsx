import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Overlay } from '@/components/ui/Overlay';
import { Touchable } from '@/components/ui/Touchable';
import { Txt } from '@/components/ui/Txt';
import type { SamplingStore } from '@/stores/sampling';
import { formatCountOf } from '@/utils/format';

import { describeShape, nameOf, PopulationList } from './PopulationList';

/** The picker's sheet turns into the question that any change to a run asks, so both live here. */
export function PopulationPicker({ store }: { store: SamplingStore }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const population = useStore(store, ({ run }) => run.plan.population);
  const atStake = useStore(store, ({ pending, run }) => (pending ? run.moments.count : 0));
  const { request, answer } = store.getState();
  return (
    <>
      <Touchable
        testID="action-population"
        label={`Population: ${nameOf(population)}`}
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-2 rounded-control bg-surface px-3.5 py-1.5"
      >
        <View className="flex-1">
          <Txt variant="strong">{nameOf(population)}</Txt>
          <Txt variant="caption">
            {population.dataset ? describeShape(population) : 'Or pick a real population'}
          </Txt>
        </View>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {atStake > 0 ? (
        <Overlay
          title="Start a new run?"
          onCancel={() => answer(false)}
          confirm={{ label: 'Start again', onPress: () => answer(true) }}
        >
          <Txt>
            This change clears the {formatCountOf(atStake, 'sample')} drawn so far. An outline stays, for
            comparison.
          </Txt>
        </Overlay>
      ) : (
        isOpen && (
          <Overlay title="Choose a population" onCancel={() => setIsOpen(false)}>
            <PopulationList
              current={population}
              onChoose={(choice) => {
                setIsOpen(false);
                request(choice);
              }}
            />
          </Overlay>
        )
      )}
    </>
  );
}
