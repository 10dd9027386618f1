import { useEffect, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Overlay } from '@/components/ui/Overlay';
import { Txt } from '@/components/ui/Txt';
import { LESSONS } from '@/config/lessons';
import { isScatterModule, type ModuleId } from '@/config/modules';
import { openLesson } from '@/stores/lessons';
import { dateOf, loadSaved, newestFirst, openSaved, savedStore } from '@/stores/saved';
import { formatDate } from '@/utils/format';

import { describeSaved } from './describeSaved';

const WHEN_EMPTY = {
  loading: 'Loading…',
  ready: 'Nothing saved yet. Tap the bookmark to keep what is on screen.',
  failed: 'These could not be read. Close this and try again.',
};

function Caption({ children }: { children: string }): ReactNode {
  return (
    <View className="px-5 py-2">
      <Txt variant="caption">{children}</Txt>
    </View>
  );
}

/** A module's built-in lessons, then what the user has saved for it. */
export function SetupSheet({
  module,
  withLessons,
  onClose,
}: {
  module: ModuleId;
  withLessons: boolean;
  onClose(): void;
}): ReactNode {
  const { plots, presets, status } = useStore(savedStore);
  useEffect(() => void loadSaved(), []);
  const own = newestFirst(
    isScatterModule(module) ? plots : presets.filter((preset) => preset.module === module),
  );
  const closeAfter = (open: () => void) => (): void => {
    open();
    onClose();
  };

  const lessons = LESSONS[module].map(({ id, title, question }, index) => (
    <ListRow
      key={id}
      testID={`choice-preset-${id}`}
      title={title}
      detail={question}
      leading={<Icon name="school-outline" tone="accentText" />}
      onPress={closeAfter(() => openLesson(module, index))}
    />
  ));
  return (
    <Overlay title={withLessons ? 'Presets' : 'Load a plot'} onCancel={onClose}>
      <FlatList
        data={own}
        ListHeaderComponent={
          withLessons ? (
            <>
              {lessons}
              <View className="mx-5 mt-2 border-t border-surface pt-3">
                <Txt variant="heading">Your own</Txt>
              </View>
            </>
          ) : null
        }
        ListEmptyComponent={<Caption>{WHEN_EMPTY[status]}</Caption>}
        renderItem={({ item }) => (
          <ListRow
            testID={`choice-saved-${item.id}`}
            title={item.name}
            detail={`${describeSaved(item)} · ${formatDate(dateOf(item))}`}
            leading={<Icon name="bookmark-outline" tone="muted" />}
            onPress={closeAfter(() => openSaved(item, module))}
          />
        )}
      />
    </Overlay>
  );
}
