import { counted } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import { useNow } from '../../data/clock';
import { useJournal } from '../../data/journal';
import { useFirstPull } from '../../data/sync';
import { Button, Empty, IconButton, Loading, Note, Screen } from '../../ui';
import { Pages } from './Pages';

export function Trend() {
  const navigation = useNavigation();
  const now = useNow();
  const { days } = useJournal();
  const { pulledOnce, received, fetching } = useFirstPull();
  const unfetched = !pulledOnce && !fetching;

  return (
    <Screen
      full
      title="Trend"
      actions={
        <IconButton icon={Search} label="Search reflections" onPress={() => navigation.navigate('Search')} />
      }
    >
      {unfetched && (
        <Note
          icon={CloudOff}
          text="This device has not fetched your history yet, so earlier entries may be missing. They will appear once it connects."
        />
      )}
      {fetching ? (
        <Loading text={`Fetching your history… ${counted(received, 'day')} so far`} />
      ) : days.length > 0 ? (
        <Pages today={now.localDate} />
      ) : (
        <Empty
          icon={ChartLine}
          title="Your line starts here"
          text="After 3 check-ins you will see your score day by day, and what lay behind each one."
        >
          <Button kind="main" label="Check in now" onPress={() => navigation.navigate('CheckIn', now)} />
        </Empty>
      )}
    </Screen>
  );
}
