import { createContext, useContext, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/Button';
import { isScatterModule, MODULES, type ModuleId } from '@/config/modules';
import { lessonStore } from '@/stores/lessons';
import { saveSetup } from '@/stores/saved';
import { useLayout } from '@/theme/layout';
import { showNotice } from '@/utils/notices';

import { LessonCard } from './LessonCard';
import { NameDialog } from './NameDialog';
import { SetupSheet } from './SetupSheet';
import { SimulationFrame, type FrameParts } from './SimulationFrame';

type OverlayName = 'save' | 'presets' | 'load';

const ROOM_FOR_OFFER = 170;

const OpenOverlayContext = createContext<(overlay: OverlayName) => void>(() => undefined);

export function useOpenOverlay(): (overlay: OverlayName) => void {
  return useContext(OpenOverlayContext);
}

interface Props extends FrameParts {
  module: ModuleId;
  /** The top of the controls needs to be seen now, ahead of any lesson. */
  controlsLead?: boolean;
}

/** A simulation's frame, with the presets, lessons and saving that every module has. */
export function ModuleShell({ module, controls, controlsLead, ...parts }: Props): ReactNode {
  const [overlay, setOverlay] = useState<OverlayName>();
  const lesson = useStore(lessonStore, (lessons) => lessons[module]);
  const { arrangement, controlsHeight } = useLayout();
  // Where the controls scroll, a lesson leads them so that it is seen. A mere offer must leave them room.
  const mayLead = typeof lesson === 'object' || arrangement === 'short' || controlsHeight >= ROOM_FOR_OFFER;
  const isLessonFirst = arrangement !== 'landscape' && mayLead && !controlsLead;
  const noun = isScatterModule(module) ? 'plot' : 'set-up';
  const close = (): void => setOverlay(undefined);

  return (
    <OpenOverlayContext value={setOverlay}>
      <SimulationFrame
        {...parts}
        title={MODULES[module].title}
        headerActions={
          <>
            <IconButton
              name="presets"
              label="Presets"
              icon="school-outline"
              onPress={() => setOverlay('presets')}
            />
            <IconButton
              name="save"
              label={`Save this ${noun}`}
              icon="bookmark-outline"
              onPress={() => setOverlay('save')}
            />
          </>
        }
        controlsKey={
          controlsLead ? 'controls' : typeof lesson === 'object' ? `lesson-${lesson.index}` : undefined
        }
        controls={
          <>
            {isLessonFirst && <LessonCard module={module} />}
            {controls}
            {!isLessonFirst && <LessonCard module={module} />}
          </>
        }
      />
      {overlay === 'save' && (
        <NameDialog
          title={`Save this ${noun}`}
          onClose={close}
          onSubmit={(name, overwrite) =>
            saveSetup(module, name, overwrite).then(() => showNotice(`Saved “${name}”`))
          }
        />
      )}
      {(overlay === 'presets' || overlay === 'load') && (
        <SetupSheet module={module} withLessons={overlay === 'presets'} onClose={close} />
      )}
    </OpenOverlayContext>
  );
}
