import { Screen, Section, Text } from '../../ui';

/** The short form of docs/privacy.md. */
const SECTIONS = {
  'Your journal is encrypted': [
    'Ratings, goals, reflections, tags, health data and settings are encrypted on your device before they are sent. The server stores them and cannot read them. It never gets your password or your recovery key.',
    'So nobody can open your journal for you. If you forget your password, you need your recovery key or a device that still has the journal.',
    'The copy on your device is not encrypted by the app. Anyone who can unlock the device or open your browser can read it, and so may an employer who manages that device. Signing out wipes it.',
  ],
  'What an employer sees': [
    'Nothing, unless you join their organisation. Then its admins and members see how many people have joined and how many had a score each week. For a group of at least five, they see the median score, and with at least ten, roughly what share is in each band.',
    'They are never shown a list of members, an entry or health data, and no score is shown as anyone’s. Your device sends one number a week: your average score, including any points that health data added or took away. It is stored without your name, and erased when the week closes.',
    'This has limits. An employer who knows when you joined or left can guess your band from changes in the figures, above all in a small, steady team. An admin who filled a team with fake accounts could work out the one real score, and whoever runs the server could watch it for your weekly number.',
  ],
  'What the server knows': [
    'Your email address, when you sign in, and your organisation and team. It knows which dates have an entry, roughly how large each is, and when it was sent.',
    'Whoever runs it could try to guess your password, so choose a hard one. They could also alter the web app that they serve, which encryption cannot stop. Ask who that is if you don’t know.',
    'An account from before encryption stays readable on the server until you choose a new password, and in older backups until those are discarded.',
  ],
  'Reminders in a browser': [
    'If you turn them on, the server also keeps that browser’s push address and the next few weeks’ times to ring. It isn’t told why a time moves or is missing, but whoever runs it could guess at night shifts or time off.',
    'They travel through your browser maker’s push service, which sees when one is sent. The message says nothing about you. Turning them off or signing out erases the address and its times.',
  ],
  'Health data': [
    'If you link Health Connect or Apple Health, the app reads sleep, steps, exercise and heart rate variability. It never writes to them.',
    'Your phone turns these into one summary a day, and only that summary goes to your account, encrypted. It is used for your score and insights, and for nothing else. You can end access in the health store at any time. Past summaries stay until you remove them in Settings.',
  ],
  'What never happens': [
    'Your data is not sold and not used for advertising. The app has no analytics or trackers, and sends your entries only to your server.',
  ],
  'Taking it with you, or deleting it': [
    'In Settings you can export everything, or delete your account. Deleting removes your data from the server at once, and from each of your devices when it next connects.',
    'Past team figures stay, with nothing in them that names you. The server keeps the account’s random number, so that a restored backup cannot bring it back. The backups themselves last until whoever runs the server discards them.',
  ],
};

export function Privacy() {
  return <PrivacyPage />;
}

export function PrivacyPage({ onBack }: { onBack?: () => void }) {
  return (
    <Screen title="Privacy" subtitle="What Burnout Score Tracker keeps, and who can see it" onBack={onBack}>
      {Object.entries(SECTIONS).map(([title, paragraphs]) => (
        <Section key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
