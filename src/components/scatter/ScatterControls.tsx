import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useOpenOverlay } from '@/components/shell/ModuleShell';
import { RunButtons } from '@/components/shell/RunButtons';
import { FieldRow } from '@/components/ui/NumberFields';
import { Toggle, ToggleRow } from '@/components/ui/Toggle';
import { COORDINATE } from '@/models/parameters';
import { clearPoints, undo } from '@/models/scatter';
import { changeDrawing, editDrawing, scatterStore, setHandleHeight } from '@/stores/scatter';
import { useLayout } from '@/theme/layout';

import { PointEditor } from './PointEditor';
import { usePacedScatter } from './usePacedScatter';

/** Where the controls scroll, a selected point's editor moves to the top, so that tapping a point shows its figures. */
export function useEditorLeads(): boolean {
  const hasSelection = useStore(scatterStore, ({ drawing }) => drawing.selected !== undefined);
  return useLayout().isCompact && hasSelection;
}

export function ScatterControls({ hasViews }: { hasViews?: boolean }): ReactNode {
  const revealsBest = useStore(scatterStore, (state) =>
    hasViews && state.view === 'yours' ? state.revealsBest : undefined,
  );
  const showLine = useStore(scatterStore, ({ drawing }) => drawing.showLine);
  const showResiduals = useStore(scatterStore, ({ drawing }) => drawing.showResiduals);
  const isDeleting = useStore(scatterStore, (state) => state.isDeleting);
  const editorLeads = useEditorLeads();
  return (
    <View className={`gap-1.5 ${editorLeads ? 'flex-col-reverse' : ''}`}>
      <ToggleRow>
        {revealsBest === undefined ? (
          <Toggle
            name="line"
            label="Line"
            value={showLine}
            onChange={(next) => changeDrawing({ showLine: next })}
          />
        ) : (
          <Toggle
            name="line"
            label="Best fit"
            value={revealsBest}
            onChange={(next) => scatterStore.setState({ revealsBest: next })}
          />
        )}
        <Toggle
          name="residuals"
          label="Residuals"
          value={showResiduals}
          onChange={(next) => changeDrawing({ showResiduals: next })}
        />
        <Toggle
          name="delete"
          label="Delete"
          value={isDeleting}
          onChange={(next) => scatterStore.setState({ isDeleting: next })}
        />
      </ToggleRow>
      <PointEditor />
    </View>
  );
}

/** The typed way to move the two handles of Your line. */
export function HandleFields(): ReactNode {
  const { view, drawing } = usePacedScatter();
  if (view !== 'yours') return null;
  const fields = drawing.handles.map(({ x, y }, index) => ({
    name: `handle-${index + 1}`,
    label: `Height of your line at x = ${x}`,
    symbol: `ŷ at ${x}`,
    range: COORDINATE,
    value: y,
    onChange: (height: number) => setHandleHeight(index, height),
  }));
  return <FieldRow fields={fields} />;
}

export function ScatterButtons(): ReactNode {
  const canUndo = useStore(scatterStore, ({ drawing }) => drawing.past.length > 0);
  const open = useOpenOverlay();
  return (
    <RunButtons
      buttons={[
        { name: 'undo', label: 'Undo', look: 'quiet', disabled: !canUndo, onPress: () => editDrawing(undo) },
        { name: 'clear', label: 'Clear', look: 'quiet', onPress: () => editDrawing(clearPoints) },
        { name: 'load', label: 'Load', look: 'quiet', onPress: () => open('load') },
        { name: 'save-plot', label: 'Save', onPress: () => open('save') },
      ]}
    />
  );
}
