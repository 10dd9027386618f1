import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, type Action } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Segmented } from '@/components/ui/Segmented';
import { Touchable } from '@/components/ui/Touchable';
import { Txt } from '@/components/ui/Txt';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { LESSONS } from '@/config/lessons';
import type { ModuleId } from '@/config/modules';
import { changeLesson, closeLesson, lessonStore, openLesson, useLessonSetupIndex } from '@/stores/lessons';
import { useLayout } from '@/theme/layout';
import { keepTogether } from '@/utils/format';

function Answer({ children }: { children: string }): ReactNode {
  useAnnouncement(children, { onMount: true });
  return (
    <Txt testID="lesson-answer" size={13} tone="accentText" style={{ marginTop: 6, marginBottom: 12 }}>
      {children}
    </Txt>
  );
}

function TextButton({ name, label, onPress }: Action): ReactNode {
  return (
    <Touchable testID={`action-${name}`} label={label} onPress={onPress} className="justify-center">
      <Txt variant="strong" size={13} tone="accentText">
        {label}
      </Txt>
    </Touchable>
  );
}

/** The open lesson or, until one is chosen or dismissed, an offer of the module's first. */
export function LessonCard({ module }: { module: ModuleId }): ReactNode {
  const state = useStore(lessonStore, (lessons) => lessons[module]);
  const setupIndex = useLessonSetupIndex(module);
  const { isCompact } = useLayout();
  if (state === 'closed') return null;
  const isFolded = isCompact && state?.isFolded;
  const { title, question, steps, answer, setups } = LESSONS[module][state?.index ?? 0];
  const heading = isFolded ? (
    <Txt variant="caption" tone="text" style={{ flex: 1, marginVertical: 4 }}>
      {keepTogether(steps)}
    </Txt>
  ) : (
    <Txt variant="strong" size={state ? 14.5 : 13.5} style={{ flex: 1 }}>
      {state ? title : `Try: ${title}`}
    </Txt>
  );

  return (
    <Panel featured testID={state ? 'note-lesson' : 'note-offer'}>
      <View className="-mr-3 flex-row items-center">
        {state ? (
          heading
        ) : (
          <Touchable
            testID="action-offer"
            label={`Try the lesson: ${title}`}
            onPress={() => openLesson(module, 0)}
            className="flex-1 flex-row items-center gap-2"
          >
            <Icon name="play-circle" tone="accentText" size={20} />
            {heading}
          </Touchable>
        )}
        {isCompact && state && (
          <IconButton
            name="fold"
            label={isFolded ? 'Show the whole lesson' : 'Show only the steps'}
            icon={isFolded ? 'chevron-down' : 'chevron-up'}
            onPress={() => changeLesson(module, state, { isFolded: !isFolded })}
          />
        )}
        <IconButton
          name="dismiss"
          label="Dismiss the lesson"
          icon="close"
          onPress={() => closeLesson(module)}
        />
      </View>
      {state && !isFolded && (
        <>
          <View className="-mt-1 gap-1">
            <Txt size={13}>{question}</Txt>
            <Txt variant="caption">{keepTogether(steps)}</Txt>
            {setups.length > 1 && (
              <Segmented
                name="set"
                label="Data set"
                options={setups.map((_, index) => ({
                  value: index,
                  id: String(index + 1),
                  label: `Set ${index + 1}`,
                }))}
                value={setupIndex}
                onChange={(next) => openLesson(module, state.index, next)}
              />
            )}
          </View>
          {setupIndex < 0 ? (
            <TextButton
              name="restart"
              label="The set-up has changed. Start again"
              onPress={() => openLesson(module, state.index)}
            />
          ) : state.stage === 'answered' ? (
            <Answer>{answer}</Answer>
          ) : (
            <TextButton
              name="answer"
              label="Show the answer"
              onPress={() => changeLesson(module, state, { stage: 'answered' })}
            />
          )}
        </>
      )}
    </Panel>
  );
}
