import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, useContext, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  type Text as NativeText,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { View } from './elements';
import { Inline } from './layout';
import { Text } from './Text';
import { space, textWidth, useTheme, useWide } from './theme';

/** True for a screen that the tab bar or sidebar leads to. It has no Back button. */
export const IsDestination = createContext(false);

interface Props {
  title: string;
  subtitle?: string;
  /** Above the title. */
  masthead?: ReactNode;
  /** Icon buttons or a badge beside the title. */
  actions?: ReactNode;
  /** Stays in view under the scrolling content and above the keyboard: the screen's main button. */
  footer?: ReactNode;
  /** Uses the whole width of a wide window, for Columns and charts. Otherwise it keeps to a reading measure. */
  full?: boolean;
  /** Replaces what Back does. */
  onBack?: () => void;
  children: ReactNode;
}

/** The page that every screen is written on: safe areas, title, Back, scrolling and the keyboard. */
export function Screen({ title, subtitle, masthead, actions, footer, full, onBack, children }: Props) {
  const theme = useTheme();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const destination = useContext(IsDestination);
  const back = onBack ?? (!destination && navigation?.canGoBack() ? navigation.goBack : undefined);

  // A browser does not know that the page changed, so keyboards and screen readers are taken to its title.
  const heading = useRef<ComponentRef<typeof NativeText>>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const arrive = () => {
      document.title = `${title} · Burnout Score Tracker`;
      heading.current?.focus();
    };
    if (navigation?.isFocused() ?? true) arrive();
    return navigation?.addListener('focus', arrive);
  }, [navigation, title]);

  const page = [styles.page, { maxWidth: full ? 1080 : 680, paddingHorizontal: wide ? space.xxl : space.l }];
  // Under a tab bar, the bar keeps clear of the home indicator.
  const bottom = destination && !wide ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[styles.fill, { backgroundColor: theme.paper, paddingTop: insets.top }]}
    >
      {back && (
        <View style={page}>
          <View style={[styles.back, wide && { marginTop: space.l }]}>
            <IconButton icon={ArrowLeft} label="Back" onPress={() => back()} />
          </View>
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
        {...(Platform.OS === 'web' && { tabIndex: 0 })}
      >
        <View
          style={[
            page,
            styles.content,
            {
              paddingTop: back ? 0 : wide ? space.xxl : space.l,
              paddingBottom: space.xl + (footer ? 0 : bottom),
            },
          ]}
        >
          {masthead}
          <Inline spread wrap>
            <View style={styles.titles}>
              <Text ref={heading} variant="title" level={1} {...{ tabIndex: -1 }}>
                {title}
              </Text>
              {subtitle ? <Text tone="soft">{subtitle}</Text> : null}
            </View>
            {actions && (
              <Inline wrap style={styles.actions}>
                {actions}
              </Inline>
            )}
          </Inline>
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { borderColor: theme.rule, paddingBottom: space.m + bottom }]}>
          <View style={[page, { gap: space.s }]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  page: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: 28 },
  back: { alignSelf: 'flex-start', marginLeft: -space.m, marginVertical: space.xs },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(136), gap: 2 },
  actions: { flexShrink: 1 },
  footer: { borderTopWidth: 1, paddingTop: space.m },
});
