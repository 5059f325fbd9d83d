import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import { Platform, StyleSheet, View } from 'react-native';
import { useAuth } from '../../data/session';
import { files } from '../../platform/files';
import { sharing } from '../../platform/sharing';
import { Button, Inline, RADIUS, space, Stack, Text, toast, useTheme } from '../../ui';
import { SHEET_NAME, sheetPage, sheetText } from './recovery-sheet';

const failed = (verb: string) => () => toast(`Couldn't ${verb} it. Select the key, or write it down.`);

/** A recovery key, with the ways to take it away. */
export function KeyToKeep({ written, email }: { written: string; email: string }) {
  const theme = useTheme();
  const { serverAddress } = useAuth();
  const sheet = [written, email, serverAddress] as const;
  return (
    <Stack>
      <View style={[styles.box, { backgroundColor: theme.wash }]}>
        <Text selectable center style={styles.key}>
          {written}
        </Text>
      </View>
      <Inline wrap>
        <View style={styles.way}>
          <Button
            icon={Copy}
            label="Copy"
            onPress={() => sharing.copy(written).then(() => toast('Key copied'), failed('copy'))}
          />
        </View>
        <View style={styles.way}>
          <Button
            icon={Download}
            label="Save"
            onPress={() =>
              files.saveText({ name: `${SHEET_NAME}.txt`, text: sheetText(...sheet) }).catch(failed('save'))
            }
          />
        </View>
        <View style={styles.way}>
          <Button
            icon={Printer}
            label="Print"
            onPress={() => files.printPage(SHEET_NAME, sheetPage(...sheet)).catch(failed('print'))}
          />
        </View>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  way: { flexGrow: 1 },
  box: { padding: space.l, borderRadius: RADIUS },
  key: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', fontWeight: '600', letterSpacing: 3 },
});
