import { Screen, Section, Text } from '../../ui';

/** The short form of docs/privacy.md. */
const SECTIONS = {
  'What is kept': [
    'Your email address, a scrambled form of your password, your settings and time zone, and what you enter or import: ratings, goals, reflections, boosters and drainers. Your scores and insights are kept with them, and so is any organisation that you are in.',
    'It is stored on your devices and on the server that you sign in to. It is not end-to-end encrypted, so whoever runs that server could read it. Ask who that is if you don’t know.',
    'Anyone who can unlock your device or open your browser can read the copy there. Signing out wipes it.',
  ],
  'Health data': [
    'If you link Health Connect or Apple Health, the app reads sleep, steps, exercise and heart rate variability. It never writes to them.',
    'Your phone turns these into one summary a day, and only that summary goes to your account. It is used for your score and insights, and for nothing else. You can end access in the health store at any time. Past summaries stay until you remove them in Settings.',
  ],
  'What an employer sees': [
    'Nothing, unless you join their organisation. Then its admins and members see how many people have joined and how many had a score each week. With at least five of those, they see the team’s median score, and with at least ten, the share of the team in each band.',
    'They never see a name, a list of members, an entry or health data, and no score is shown as anyone’s. Your score counts towards the team’s figures, including any points that health data added or took away.',
    'This has limits. In a small team, a change in the figures can hint at how a newcomer is doing. An admin who filled a team with fake accounts could work out the one real score, and an employer who runs the server could read everything.',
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
