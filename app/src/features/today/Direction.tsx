import type { LocalDate } from '@burnout/core/calendar';
import { longChangeOn, longViewWords, trendWords, type Standing } from '@burnout/core/scoring';
import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MoveDownRight from 'lucide-react-native/icons/move-down-right';
import MoveRight from 'lucide-react-native/icons/move-right';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import { useSchedule } from '../../data/clock';
import { useHistory } from '../../data/journal';
import { Row, Section, useWide } from '../../ui';
import { SmallLine } from './SmallLine';

const ARROWS = { rising: MoveUpRight, steady: MoveRight, falling: MoveDownRight, unknown: Hourglass };

/** Where the score is heading: over the months if that has changed, and over the week. */
export function Direction({ standing, date }: { standing: Standing; date: LocalDate }) {
  const navigation = useNavigation();
  const wide = useWide();
  const change = longChangeOn(useSchedule(), useHistory(), date);
  const month = change && longViewWords(change);
  const week = trendWords(standing);
  const open = () => navigation.navigate('Trend');
  return (
    <Section title="Trend" rows>
      {wide && <SmallLine date={date} />}
      {month && <Row icon={CalendarRange} title={month.headline} onPress={open} />}
      <Row
        icon={standing.oneHardDay ? MoveRight : ARROWS[standing.trend]}
        title={week.headline}
        detail={month && !standing.oneHardDay ? undefined : week.detail}
        onPress={open}
      />
    </Section>
  );
}
