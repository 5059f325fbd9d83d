import { CHECK_IN_NAMES, type Slot } from '@burnout/core/calendar';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDrafts } from '../../data/drafts';
import { CHECK_IN_GLYPHS, Icon, RADIUS, Text, Touchable, useTheme } from '../../ui';

export function DueCard({ slot }: { slot: Slot }) {
  const navigation = useNavigation();
  const roomy = useWindowDimensions().width >= 360;
  const started = useDrafts().draftOf(slot);
  return (
    <Touchable
      onPress={() => navigation.navigate('CheckIn', slot)}
      style={[styles.card, { backgroundColor: useTheme().accent }]}
    >
      <Icon glyph={CHECK_IN_GLYPHS[slot.kind]} tone="onAccent" size={28} />
      <View style={styles.words}>
        <Text variant="heading" tone="onAccent">
          {CHECK_IN_NAMES[slot.kind]}
        </Text>
        <Text variant="small" tone="onAccent">
          {started ? 'Due now. Your draft is waiting.' : 'Due now. About twenty seconds.'}
        </Text>
      </View>
      {roomy && <Icon glyph={ArrowRight} tone="onAccent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16, borderRadius: RADIUS },
  words: { flex: 1 },
});
