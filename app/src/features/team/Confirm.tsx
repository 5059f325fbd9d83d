import { useState } from 'react';
import { useServerAction } from '../../data/server-action';
import { Button, Dialog, Problem, toast } from '../../ui';

interface Props {
  button: Omit<Parameters<typeof Button>[0], 'onPress'>;
  question: string;
  consequence: string;
  /** The word that goes ahead. */
  verb: string;
  action: () => Promise<void>;
  /** What is said afterwards. */
  done: string;
}

/** A button whose change is asked about first. */
export function Confirm({ button, question, consequence, verb, action, done }: Props) {
  const [asking, setAsking] = useState(false);
  const change = useServerAction(async () => {
    await action();
    setAsking(false);
    toast(done);
  });
  return (
    <>
      <Button
        {...button}
        onPress={() => {
          change.reset();
          setAsking(true);
        }}
      />
      {asking && (
        <Dialog
          title={question}
          text={consequence}
          action={{ label: verb, busy: change.busy, onPress: () => change.run() }}
          onCancel={() => setAsking(false)}
        >
          <Problem text={change.error?.message} />
        </Dialog>
      )}
    </>
  );
}
