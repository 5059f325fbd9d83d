import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';
import { sharing } from '../../platform/sharing';
import { Button, Inline, Stack, Text, toast } from '../../ui';

interface Props {
  code: string;
  /** What it is called: `invite code`. */
  name: string;
  /** What Share sends. */
  message: string;
  main?: boolean;
}

export const copy = (text: string, done: string) =>
  sharing.copy(text).then(
    () => toast(done),
    () => toast("Couldn't copy. Select the text and copy it yourself."),
  );

/** A code to read out, copy or send with its instructions. */
export function Code({ code, name, message, main }: Props) {
  const copyMessage = () => copy(message, 'Invitation copied. Paste it into a message.');
  return (
    <Stack>
      <Text selectable variant="title" style={styles.code}>
        {code}
      </Text>
      <Inline wrap style={styles.buttons}>
        <Button
          kind={main ? 'main' : 'plain'}
          icon={Share}
          label="Share"
          spoken={`Share the ${name}`}
          onPress={() => sharing.share?.(message).catch(copyMessage) ?? copyMessage()}
        />
        <Button
          icon={Copy}
          label="Copy"
          spoken={`Copy the ${name}`}
          onPress={() => copy(code, 'Code copied')}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 }, buttons: { alignItems: 'stretch' } });
