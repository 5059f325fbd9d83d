import { instantInWords } from '@burnout/core/calendar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';
import { Button, Note, Text } from '..';
import { Awaited } from './Awaited';

interface Props {
  figures: object | undefined;
  problem: string | null;
  offline: boolean;
  fetchedAt: number;
  fetching: boolean;
  retry: () => void;
}

/** Says when the figures were fetched, or that they are loading or could not be fetched. */
export function Freshness({ figures, problem, offline, fetchedAt, fetching, retry }: Props) {
  if (!figures) return <Awaited name="the team's figures" {...{ problem, fetching, retry }} />;
  const age = `These figures were fetched on ${instantInWords(fetchedAt)}.`;
  if (!offline) {
    return (
      <Text variant="small" tone="soft" style={styles.underTitle}>
        {`As of ${instantInWords(fetchedAt)}`}
      </Text>
    );
  }
  return (
    <Note icon={CloudOff} title="Offline" text={problem ? `${age} ${problem}` : age}>
      <Button kind="quiet" label="Try again" busy={fetching} onPress={retry} />
    </Note>
  );
}

const styles = StyleSheet.create({ underTitle: { marginTop: -20, marginBottom: -4 } });
