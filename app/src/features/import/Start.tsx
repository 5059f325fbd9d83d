import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { Button, Note, Row, Screen, Section, Text } from '../../ui';
import type { Problem } from './use-import';

export function Start({
  problem,
  onChoose,
  children,
}: {
  problem?: Problem;
  onChoose: () => void;
  children: ReactNode;
}) {
  return (
    <Screen
      title="Import"
      subtitle="Bring your history, and see your trend today."
      footer={<Button kind="main" icon={FolderOpen} label="Choose a file" onPress={onChoose} />}
    >
      {problem && <Note problem {...problem} />}
      {children}
      <Section title="What you can import" rows>
        <Row icon={BookOpen} title="A Daylio diary" detail="In Daylio, export your entries as CSV." />
        <Row
          icon={Sheet}
          title="A spreadsheet, saved as CSV"
          detail="One row a day, with a date column and ratings from 1 to 5 under any of energy, mood, sleep, day and recovery. It may also have boosters, drainers, reflection, goal, sleep_minutes, steps, exercise_minutes and hrv_ms."
        />
        <Row
          icon={Archive}
          title="An export from this app"
          detail="The whole ZIP, from this account or another."
        />
      </Section>
      <Text tone="soft">
        You see a preview first. An import never replaces an entry, and you can undo it.
      </Text>
    </Screen>
  );
}
