import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../Button';
import { Inline, Stack } from '../layout';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { Plot } from './Plot';
import { PointList } from './PointList';
import type { ChartPoint } from './points';
import { Readout } from './Readout';

interface Props {
  /** What the chart is of, for a screen reader. */
  label: string;
  /** At least one. Memoise them: the line is redrawn when they change. */
  points: readonly ChartPoint[];
  /** Without these two, the chart keeps its own pick, which starts on the newest point. */
  picked?: number;
  onPick?: (index: number) => void;
  /** Where a row of the list form leads. */
  onOpen?: (index: number) => void;
}

/** A line over the four bands, from 0 to 100, that can also be read as a list. */
export function BandChart({ label, points, picked, onPick, onOpen }: Props) {
  const theme = useTheme();
  const [ownPick, setOwnPick] = useState(Infinity);
  const [listed, setListed] = useState(false);
  const index = Math.min(picked ?? ownPick, points.length - 1);
  return (
    <Stack gap="xs">
      <Readout point={points[index]!} />
      <Plot label={label} points={points} picked={index} onPick={onPick ?? setOwnPick} />
      <Inline spread wrap gap="xs">
        <Button
          kind="quiet"
          icon={List}
          label={listed ? 'Hide the list' : 'Read as a list'}
          onPress={() => setListed(!listed)}
        />
        {points.some(({ carried }) => carried) && (
          <Inline aria-hidden>
            <Svg width={22} height={4}>
              <Path d="M0 2H22" stroke={theme.ink} strokeWidth={1.5} strokeDasharray={[2, 3]} />
            </Svg>
            <Text variant="small" tone="soft">
              No check-in
            </Text>
          </Inline>
        )}
      </Inline>
      {listed && <PointList label={label} points={points} onOpen={onOpen} />}
    </Stack>
  );
}
