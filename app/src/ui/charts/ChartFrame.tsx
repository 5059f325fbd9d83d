import { markAt, SHADE_OPACITY } from '@burnout/core/charts';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../Button';
import { View } from '../elements';
import { Inline, Stack } from '../layout';
import { Text } from '../Text';
import { space, useTheme } from '../theme';
import { CARRIED_STROKE, type ChartPoint } from './points';
import { Readout } from './Readout';

interface Props {
  /** The picked one. */
  point: ChartPoint;
  /** The picture has carried days, so it needs their key. */
  carried: boolean;
  shaded: boolean;
  /** What the picture's marks stand for. */
  markName?: string;
  list: ReactNode;
  children: ReactNode;
}

/** What every picture has around it: the picked point in words, a key, and the same figures as a list. */
export function ChartFrame({ point, carried, shaded, markName, list, children }: Props) {
  const theme = useTheme();
  const [listed, setListed] = useState(false);
  return (
    <Stack gap="xs">
      <Readout point={point} />
      {children}
      <Inline spread wrap gap="l" style={{ rowGap: 0 }}>
        <Button
          kind="quiet"
          icon={List}
          label={listed ? 'Hide the list' : 'Read as a list'}
          onPress={() => setListed(!listed)}
        />
        <Inline aria-hidden wrap style={styles.key}>
          {markName ? (
            <Inline style={{ flexShrink: 1 }}>
              <Svg width={10} height={10}>
                <Path d={markAt(5, 10, 10)} fill={theme.accent} />
              </Svg>
              <Text variant="small" tone="soft">
                {markName}
              </Text>
            </Inline>
          ) : null}
          {shaded && (
            <Inline>
              <View style={{ width: 14, height: 14, backgroundColor: theme.ink, opacity: SHADE_OPACITY }} />
              <Text variant="small" tone="soft">
                Leave or sick
              </Text>
            </Inline>
          )}
          {carried && (
            <Inline>
              <Svg width={22} height={4}>
                <Path
                  d="M0 2H22"
                  stroke={theme.ink}
                  strokeWidth={CARRIED_STROKE.thickness}
                  strokeDasharray={CARRIED_STROKE.strokeDashArray}
                />
              </Svg>
              <Text variant="small" tone="soft">
                No check-in
              </Text>
            </Inline>
          )}
        </Inline>
      </Inline>
      {listed && list}
    </Stack>
  );
}

const styles = StyleSheet.create({ key: { flexShrink: 1, columnGap: space.l, rowGap: 0 } });
