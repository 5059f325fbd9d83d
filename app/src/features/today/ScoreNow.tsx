import { openSlots } from '@burnout/core/calendar';
import { isCheckedIn } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import { useNearDayName, useNow } from '../../data/clock';
import { useJournal } from '../../data/journal';
import { Button, Text } from '../../ui';

/** Three check-ins need not take two days: those just past can be filled in from memory. */
export function ScoreNow({ begun }: { begun: boolean }) {
  const navigation = useNavigation();
  const { days } = useJournal();
  const nameOf = useNearDayName();
  const [, ...earlier] = openSlots(useNow());
  const slot = earlier.find((each) => !isCheckedIn(days, each));
  if (!slot) return null;
  const day = nameOf(slot.localDate).replace(/^(Today|Yesterday)$/, (word) => word.toLowerCase());
  return (
    <>
      <Text center>Fill in yesterday to see it now.</Text>
      {begun && (
        <Button label={`Add ${day}’s ${slot.kind}`} onPress={() => navigation.navigate('CheckIn', slot)} />
      )}
    </>
  );
}
