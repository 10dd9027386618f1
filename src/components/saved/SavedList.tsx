import { useEffect, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { NameDialog } from '@/components/shell/NameDialog';
import { useRoutes } from '@/components/shell/useRoutes';
import { EmptyState } from '@/components/ui/EmptyState';
import { Overlay } from '@/components/ui/Overlay';
import { Txt } from '@/components/ui/Txt';
import { reportWriteFailure } from '@/services/deviceStorage';
import {
  deleteSaved,
  loadSaved,
  moduleOf,
  newestFirst,
  openSaved,
  renameSaved,
  savedStore,
  type SavedItem,
} from '@/stores/saved';

import { SavedRow } from './SavedRow';

const WHEN_EMPTY = {
  loading: null,
  ready: (
    <EmptyState
      icon="bookmark-outline"
      title="Nothing saved yet"
      advice="Tap the bookmark in any module to keep a scatterplot or a set-up for later."
    />
  ),
  failed: (
    <EmptyState
      icon="alert-circle-outline"
      title="Saved items could not be read"
      advice="Nothing was deleted."
      action={{ name: 'retry', label: 'Try again', onPress: loadSaved }}
    />
  ),
};

export function SavedList(): ReactNode {
  const { plots, presets, status } = useStore(savedStore);
  const [renaming, setRenaming] = useState<SavedItem>();
  const [deleting, setDeleting] = useState<SavedItem>();
  const routes = useRoutes();
  useEffect(() => void loadSaved(), []);

  const open = (item: SavedItem): void => {
    openSaved(item);
    routes.open(moduleOf(item));
  };
  const confirmDelete = (item: SavedItem): void => {
    setDeleting(undefined);
    deleteSaved(item).catch(reportWriteFailure);
  };

  return (
    <GestureHandlerRootView>
      <FlatList
        testID="saved-list"
        data={newestFirst([...plots, ...presets])}
        windowSize={5}
        maxToRenderPerBatch={1}
        initialNumToRender={8}
        contentContainerStyle={{ flexGrow: 1 }}
        ListEmptyComponent={WHEN_EMPTY[status]}
        renderItem={({ item }) => (
          <SavedRow item={item} onOpen={open} onRename={setRenaming} onDelete={setDeleting} />
        )}
      />
      {renaming && (
        <NameDialog
          title="Rename"
          initialName={renaming.name}
          onSubmit={(name, overwrite) => renameSaved(renaming, name, overwrite)}
          onClose={() => setRenaming(undefined)}
        />
      )}
      {deleting && (
        <Overlay
          title="Delete this?"
          onCancel={() => setDeleting(undefined)}
          confirm={{ label: 'Delete', look: 'destructive', onPress: () => confirmDelete(deleting) }}
        >
          <Txt>“{deleting.name}” will be removed from this device for good.</Txt>
        </Overlay>
      )}
    </GestureHandlerRootView>
  );
}
