import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { describeSaved } from '@/components/shell/describeSaved';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MODULES } from '@/config/modules';
import { dateOf, moduleOf, type SavedItem } from '@/stores/saved';
import { formatDate } from '@/utils/format';

const ACTION_WIDTH = 84;
// The default spring creeps on long after the row looks closed, and the row ignores taps until it ends.
const SPRING = { energyThreshold: 1e-4 };
// A closed row has nothing to show for a drag to the right.
const OUT_OF_REACH = 10_000;

interface Props {
  item: SavedItem;
  onOpen(item: SavedItem): void;
  onRename(item: SavedItem): void;
  onDelete(item: SavedItem): void;
}

export function SavedRow({ item, onOpen, onRename, onDelete }: Props): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const { title, icon, hue } = MODULES[moduleOf(item)];
  const choose = (action: (item: SavedItem) => void): void => {
    swipeable.current?.close();
    action(item);
  };
  // Closed actions are left out, so that a screen reader does not meet each one twice.
  const actions = (): ReactNode => (
    <View className="flex-row items-center gap-1.5 pr-3" style={{ width: 2 * ACTION_WIDTH + 18 }}>
      {isSwiped && (
        <Button name="swipe-rename" label="Rename" style={{ flex: 1 }} onPress={() => choose(onRename)} />
      )}
      {isSwiped && (
        <Button
          name="swipe-delete"
          label="Delete"
          look="destructive"
          style={{ flex: 1 }}
          onPress={() => choose(onDelete)}
        />
      )}
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      animationOptions={SPRING}
      dragOffsetFromLeftEdge={isSwiped ? undefined : OUT_OF_REACH}
      renderRightActions={actions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View testID="saved-row" className="flex-row items-center border-b border-surface bg-page pr-2">
        <View className="flex-1">
          <ListRow
            testID={`action-open-${item.id}`}
            title={item.name}
            detail={`${title} · ${formatDate(dateOf(item))}\n${describeSaved(item)}`}
            leading={<Icon name={icon} tone={hue} />}
            trailing={null}
            // A swipe with a mouse ends in a click, which must not open the row.
            onPress={() => !isSwiped && onOpen(item)}
          />
        </View>
        <View className="flex-row" style={{ opacity: isSwiped ? 0 : 1 }}>
          <IconButton
            name="rename"
            label={`Rename ${item.name}`}
            icon="pencil-outline"
            disabled={isSwiped}
            onPress={() => onRename(item)}
          />
          <IconButton
            name="delete"
            label={`Delete ${item.name}`}
            icon="trash-outline"
            disabled={isSwiped}
            onPress={() => onDelete(item)}
          />
        </View>
      </View>
    </Swipeable>
  );
}
