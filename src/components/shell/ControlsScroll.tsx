import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

import { RevealContext } from '@/components/ui/reveal';
import { commitTyping } from '@/components/ui/typing';
import { useLayout } from '@/theme/layout';
import { usePalette } from '@/theme/palette';

const ROOM_ABOVE_FIELD = 4;
const FADE_HEIGHT = 16;

/** Controls that run on below fade out, which shows that they scroll. */
function Fade(): ReactNode {
  const { page } = usePalette();
  return (
    <LinearGradient
      colors={[`${page}00`, page]}
      locations={[0, 0.7]}
      style={{ height: FADE_HEIGHT, marginTop: -FADE_HEIGHT, pointerEvents: 'none' }}
    />
  );
}

/** `topKey` names what leads the column. When it changes, the column scrolls back to show it. */
export function ControlsScroll({ topKey, children }: { topKey?: string; children: ReactNode }): ReactNode {
  const { arrangement, controlsHeight, isCompact, scale } = useLayout();
  const scroller = useRef<ScrollView>(null);
  const frame = useRef<View>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    scroller.current?.flashScrollIndicators();
  }, [topKey]);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE_FIELD) }),
      );
    });
    // Android's Back hides the keyboard without leaving the field.
    const hidden = Keyboard.addListener('keyboardDidHide', commitTyping);
    return () => [shown, hidden].forEach((subscription) => subscription.remove());
  }, []);

  const reveal = (view: View | null): void => {
    if (!view || !frame.current || !content.current) return;
    const { top, bottom } = frame.current.getBoundingClientRect();
    const hidden = view.getBoundingClientRect().bottom - (bottom - FADE_HEIGHT);
    const scrolled = top - content.current.getBoundingClientRect().top;
    if (hidden > 0) scroller.current?.scrollTo({ y: scrolled + hidden });
  };

  return (
    <View
      ref={frame}
      collapsable={false}
      style={arrangement === 'portrait' ? { height: controlsHeight } : { flex: 1 }}
    >
      <ScrollView
        ref={scroller}
        testID="controls"
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        alwaysBounceVertical={false}
      >
        <View
          ref={content}
          collapsable={false}
          style={{ gap: isCompact ? 6 : 8 * scale, paddingBottom: FADE_HEIGHT }}
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
      <Fade />
    </View>
  );
}
