import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ComponentType } from 'react';
import { useSyncStatus } from '../data/sync';
import { Button, Empty, Loading, Screen } from '../ui';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A screen whose code stays out of the first download. React.lazy would hold its placeholder for 300 ms,
 * even when the code has already arrived, and never retries a failed download.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const fetchCode = async () => (Loaded ??= await load());
  loaders.push(fetchCode);

  return function Deferred(props) {
    const [state, setState] = useState(Loaded ? 'ready' : 'loading');
    useEffect(() => {
      if (state !== 'loading') return;
      fetchCode().then(
        () => setState('ready'),
        () => setState('failed'),
      );
    }, [state]);

    if (state === 'loading') return <Loading />;
    if (Loaded) return <Loaded {...props} />;
    return (
      <Screen title="Not downloaded yet">
        <Empty
          icon={CloudOff}
          title="This screen needs a connection once"
          text="Your entries are safe on this device. Connect, then try again."
        >
          <Button label="Try again" onPress={() => setState('loading')} />
        </Empty>
      </Screen>
    );
  };
}

/** Once the journal is in, fetches the other screens one by one, so that each opens at once. It draws nothing. */
export function PreloadedScreens() {
  const nothingElseToDo = useSyncStatus().state !== 'syncing';
  useEffect(() => {
    let wanted = nothingElseToDo;
    const loadAll = async () => {
      // A screen that fails here is fetched again when it is opened.
      for (const load of loaders) if (wanted) await load().catch(() => undefined);
    };
    void loadAll();
    return () => {
      wanted = false;
    };
  }, [nothingElseToDo]);
  return null;
}
