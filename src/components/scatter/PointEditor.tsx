import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/NumberFields';
import { Panel } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { COORDINATE } from '@/models/parameters';
import { fitWithout, removePoint, selectNeighbour } from '@/models/scatter';
import { residual, type Point } from '@/stats/regression';
import { changeDrawing, editDrawing, placePoint, relocatePoint, scatterStore } from '@/stores/scatter';
import { useDecimals } from '@/stores/settings';
import { formatEquation } from '@/utils/format';

import { formatFitValue } from './formatFitValue';
import { usePacedScatter } from './usePacedScatter';

const AXES = ['x', 'y'] as const;

function CoordinateFields({
  point,
  onChange,
  children,
}: {
  point: Point;
  onChange(change: Partial<Point>): void;
  children: ReactNode;
}): ReactNode {
  const fields = AXES.map((axis) => ({
    name: axis,
    symbol: axis,
    label: `${axis} of the point`,
    range: COORDINATE,
    value: point[axis],
    onChange: (value: number) => onChange({ [axis]: value }),
  }));
  return (
    <FieldRow fields={fields}>
      <View className="flex-1 items-end">{children}</View>
    </FieldRow>
  );
}

function NewPoint(): ReactNode {
  const [point, setPoint] = useState({ x: 50, y: 50 });
  // The tap on Add is also what applies typed text, so it cannot wait for the state to arrive.
  const latest = useRef(point);
  const change = (typed: Partial<Point>): void =>
    setPoint((latest.current = { ...latest.current, ...typed }));
  return (
    <CoordinateFields point={point} onChange={change}>
      <IconButton
        name="add-point"
        label="Add this point"
        icon="add"
        filled
        onPress={(typingAccepted) => typingAccepted && placePoint(latest.current)}
      />
    </CoordinateFields>
  );
}

function SelectedPoint({ index }: { index: number }): ReactNode {
  const { drawing, fit } = usePacedScatter();
  const decimals = useDecimals();
  const point = drawing.points[index];
  if (!point) return null;
  const without = fitWithout(drawing.points, index);
  return (
    <>
      <CoordinateFields point={point} onChange={(change) => relocatePoint(index, change)}>
        <IconButton
          name="remove-point"
          label="Remove this point"
          icon="trash-outline"
          filled
          onPress={() => editDrawing((current) => removePoint(current, index))}
        />
      </CoordinateFields>
      <Txt testID="point-influence" variant="caption" style={{ marginTop: 6 }}>
        {`Residual ${formatFitValue(fit, fit.line && residual(fit.line, point), decimals)}\nWithout it, r = ${formatFitValue(without, without.r, decimals)}${without.line ? `\nand ${formatEquation(without.line, decimals)}` : ''}`}
      </Txt>
    </>
  );
}

/** Adds, selects, moves and removes points without the canvas, for keyboards and screen readers too. */
export function PointEditor(): ReactNode {
  const selected = useStore(scatterStore, ({ drawing }) => drawing.selected);
  const isEmpty = useStore(scatterStore, ({ drawing }) => drawing.points.length === 0);
  const select = (direction: 1 | -1): void => editDrawing((drawing) => selectNeighbour(drawing, direction));
  return (
    <Panel>
      <View className="-mr-3 flex-row items-center">
        <Txt variant="heading" size={14} style={{ flex: 1 }}>
          {selected === undefined ? 'New point' : 'Selected point'}
        </Txt>
        <IconButton
          name="previous-point"
          label="Select the previous point"
          icon="chevron-back"
          disabled={isEmpty}
          onPress={() => select(-1)}
        />
        <IconButton
          name="next-point"
          label="Select the next point"
          icon="chevron-forward"
          disabled={isEmpty}
          onPress={() => select(1)}
        />
        {selected !== undefined && (
          <IconButton
            name="deselect"
            label="Deselect the point"
            icon="close"
            onPress={() => changeDrawing({ selected: undefined })}
          />
        )}
      </View>
      <View className="pb-3">
        {selected === undefined ? <NewPoint /> : <SelectedPoint index={selected} />}
      </View>
    </Panel>
  );
}
