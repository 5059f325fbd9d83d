import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button, Empty, Loading } from '..';

interface Props {
  /** What is being fetched: `the team's figures`. */
  name: string;
  /** Why the last try failed. */
  problem: string | null | undefined;
  fetching: boolean;
  retry: () => void;
}

/** The loading or error state, shown until the server has answered for the first time. */
export function Awaited({ name, problem, fetching, retry }: Props) {
  if (!problem) return <Loading text={`Fetching ${name}…`} />;
  return (
    <Empty icon={CloudOff} title={`Couldn't fetch ${name}`} text={problem}>
      <Button label="Try again" busy={fetching} onPress={() => retry()} />
    </Empty>
  );
}
