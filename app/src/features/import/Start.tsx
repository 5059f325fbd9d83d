import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { Button, Note, Row, Screen, Section, Text } from '../../ui';
import type { Problem } from './use-import';

/** Where each app keeps its export. */
const APPS = [
  ['Daylio', 'More, then Export Entries, then CSV.'],
  ['Bearable', 'Profile and settings, then My Data, then export as CSV.'],
  ['How We Feel', 'Settings, then download your data as CSV.'],
  ['Pixy', 'Settings, then Data, then Export.'],
] as const;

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
      <Section title="From another app" rows>
        {APPS.map(([title, detail]) => (
          <Row key={title} icon={BookOpen} title={title} detail={detail} />
        ))}
      </Section>
      <Section title="From your own files" rows>
        <Row
          icon={Sheet}
          title="A spreadsheet, as .xlsx or CSV"
          detail="One row a day, with a date column and ratings from 1 to 5 under any of energy, mood, sleep, day and recovery. It may also have boosters, drainers, reflection, goal, sleep_minutes, steps, exercise_minutes, hrv_ms and day_kind."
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
