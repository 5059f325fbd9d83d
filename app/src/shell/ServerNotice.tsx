import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServerConfig } from '../data/session';
import { space, Text, useTheme } from '../ui';

/** The operator's line above every screen, such as a warning that this server is not for real journals. */
export function ServerNotice() {
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  const notice = useServerConfig().data?.notice;
  if (!notice) return null;
  return (
    <View
      role="banner"
      style={{ backgroundColor: theme.accentWash, padding: space.xs, paddingTop: top + space.xs }}
    >
      <Text variant="label" tone="accent" center>
        {notice}
      </Text>
    </View>
  );
}
