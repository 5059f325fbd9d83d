import { useState } from 'react';
import { useServerAction } from '../../data/server-action';
import { Button, Dialog, IconButton, Problem, toast, type Glyph } from '../../ui';

interface Props {
  button: Omit<Parameters<typeof Button>[0], 'onPress'>;
  /** In place of the button's words, where there is no room for them. */
  icon?: Glyph;
  question: string;
  consequence: string;
  /** The word that goes ahead. */
  verb: string;
  action: () => Promise<void>;
  /** What is said afterwards. */
  done: string;
}

/** A button whose change is asked about first. */
export function Confirm({ button, icon, question, consequence, verb, action, done }: Props) {
  const [asking, setAsking] = useState(false);
  const change = useServerAction(async () => {
    await action();
    setAsking(false);
    toast(done);
  });
  function ask() {
    change.reset();
    setAsking(true);
  }
  return (
    <>
      {icon ? (
        <IconButton icon={icon} label={button.label} onPress={ask} />
      ) : (
        <Button {...button} onPress={ask} />
      )}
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
