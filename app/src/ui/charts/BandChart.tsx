import { useState } from 'react';
import { ChartFrame } from './ChartFrame';
import { Plot } from './Plot';
import { PointList } from './PointList';
import type { ChartPoint, Levels } from './points';

interface Props {
  /** What the chart is of, for a screen reader. */
  label: string;
  /** At least one. Memoise them: the line is redrawn when they change. */
  points: readonly ChartPoint[];
  levels?: Levels;
  /** What the marked points have in common. */
  markName?: string;
  /** Without these two, the chart keeps its own pick, which starts on the newest point. */
  picked?: number;
  onPick?: (index: number) => void;
  /** Where a row of the list form leads. */
  onOpen?: (index: number) => void;
}

/** A line over the four bands, or other levels, that can also be read as a list. */
export function BandChart({ label, points, levels, markName, picked, onPick, onOpen }: Props) {
  const [ownPick, setOwnPick] = useState(Infinity);
  const index = Math.min(picked ?? ownPick, points.length - 1);
  return (
    <ChartFrame
      point={points[index]!}
      carried={points.some(({ carried }) => carried)}
      shaded={points.some(({ shaded }) => shaded)}
      markName={markName}
      list={<PointList label={label} points={points} onOpen={onOpen} />}
    >
      <Plot label={label} points={points} levels={levels} picked={index} onPick={onPick ?? setOwnPick} />
    </ChartFrame>
  );
}
