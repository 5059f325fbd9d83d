import { CHECK_IN_NAMES, nextSlot, timeInWords, windowOn, type Slot } from '@burnout/core/calendar';
import { isCheckedIn } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSchedule } from '../../data/clock';
import { useDrafts } from '../../data/drafts';
import { useFromJournal } from '../../data/journal';
import { CHECK_IN_GLYPHS, Icon, Inline, RADIUS, Text, Touchable, useTheme } from '../../ui';

export function Due({ slot }: { slot: Slot }) {
  const done = useFromJournal(({ days }) => isCheckedIn(days, slot));
  return done ? <NothingDue slot={slot} /> : <DueCard slot={slot} />;
}

function DueCard({ slot }: { slot: Slot }) {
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

/** Takes the card's place once the due check-in is done. */
function NothingDue({ slot }: { slot: Slot }) {
  const next = nextSlot(slot);
  const { opens } = windowOn(next, useSchedule());
  return (
    <Inline>
      <Icon glyph={Check} tone="soft" size={18} />
      <Text variant="small" tone="soft">{`Checked in. Next: ${next.kind}, from ${timeInWords(opens)}.`}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16, borderRadius: RADIUS },
  words: { flex: 1 },
});
