import { View } from 'react-native';
import { Inline } from './layout';
import { Path, Rect, Svg } from './svg';
import { Text } from './Text';
import { serif, useTheme } from './theme';

/** A low sun over ruled lines, and the app's name. */
export function Wordmark() {
  const theme = useTheme();
  return (
    <Inline gap="m">
      <View aria-hidden>
        <Svg width={36} height={36} viewBox="0 0 64 64">
          <Rect width={64} height={64} rx={14} fill={theme.accent} />
          <Path
            d="M18 36a14 14 0 0 1 28 0M12 36h40M20 45h24"
            fill="none"
            stroke={theme.onAccent}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text style={serif} maxFontSizeMultiplier={1.4}>
        Burnout Score Tracker
      </Text>
    </Inline>
  );
}
