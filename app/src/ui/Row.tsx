import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewProps } from './elements';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { space, textWidth, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Wording {
  title: string;
  detail?: string;
}

function Words({ title, detail, style, children }: Wording & Pick<ViewProps, 'style' | 'children'>) {
  return (
    <View style={[useStyles().words, style]}>
      <Text>{title}</Text>
      {detail ? (
        <Text variant="small" tone="soft">
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

interface RowProps extends Wording {
  icon?: Glyph;
  /** A short figure or state at the far end. */
  value?: string;
  onPress?: () => void;
  /** Given, the row opens and closes what lies under it. */
  expanded?: boolean;
  /** A control of its own, outside the part that `onPress` covers. */
  control?: ReactNode;
  /** More under the title, such as a badge. */
  children?: ReactNode;
}

/** One ruled line of a list. With `onPress` it leads somewhere. */
export function Row({ icon, value, onPress, expanded, control, ...words }: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon glyph={icon} tone="soft" />}
      {value ? (
        // Where the two do not fit side by side, the value goes under the title.
        <View style={styles.pair}>
          <Words {...words} style={styles.besideValue} />
          <Text tone="soft">{value}</Text>
        </View>
      ) : (
        <Words {...words} />
      )}
      {onPress && !control && <Icon glyph={expanded ? ChevronDown : ChevronRight} tone="soft" size={18} />}
    </>
  );
  return (
    <View style={styles.ruled}>
      {onPress ? (
        <Touchable onPress={onPress} aria-expanded={expanded} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {control}
    </View>
  );
}

interface ToggleProps extends Wording {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** A second control, at the far end. */
  control?: ReactNode;
}

/** A ruled line that is one switch (for a setting) or one checkbox (for a choice). */
function ToggleRow({
  role,
  checked,
  onChange,
  disabled,
  control,
  children,
}: ToggleProps & { role: 'switch' | 'checkbox'; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.ruled}>
      <Touchable
        role={role}
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        {children}
      </Touchable>
      {control}
    </View>
  );
}

export function SwitchRow(props: ToggleProps) {
  const styles = useStyles();
  return (
    <ToggleRow role="switch" {...props}>
      <Words title={props.title} detail={props.detail} />
      <View style={[styles.track, props.checked && [styles.filled, styles.trackOn]]}>
        <View style={[styles.thumb, props.checked && styles.thumbOn]} />
      </View>
    </ToggleRow>
  );
}

export function CheckRow(props: ToggleProps) {
  const styles = useStyles();
  return (
    <ToggleRow role="checkbox" {...props}>
      <View style={[styles.box, props.checked && styles.filled]}>
        {props.checked && <Icon glyph={Check} tone="onAccent" size={18} />}
      </View>
      <Words title={props.title} detail={props.detail} />
    </ToggleRow>
  );
}

const useStyles = themedStyles((theme) => ({
  ruled: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderBottomWidth: 1,
    borderColor: theme.rule,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 52,
    paddingVertical: 10,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 0 },
  besideValue: { flexBasis: textWidth(100) },
  pair: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  track: {
    width: 48,
    height: 28,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: theme.edge,
    padding: 3,
    justifyContent: 'center',
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 19, height: 19, borderRadius: 10, backgroundColor: theme.edge },
  thumbOn: { backgroundColor: theme.onAccent },
  box: {
    width: 24,
    height: 24,
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: theme.edge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: theme.accent, borderColor: theme.accent },
}));
