import { Screen, Section, Text } from '../../ui';

const SECTIONS = {
  'What is kept': [
    'Your email address, a scrambled form of your password, your settings and time zone, and what you enter: ratings, goals, reflections, boosters and drainers. Your scores and insights are kept with them.',
    'It is stored on your devices and on the server that you sign in to. It is not end-to-end encrypted, so whoever runs that server could read it. Ask who that is if you don’t know.',
  ],
  'Health data': [
    'If you link Health Connect or Apple Health, the app reads sleep, steps, exercise and heart rate variability. It never writes to them.',
    'Your phone turns these into one summary a day, and only that summary goes to your account. It is used for your score and insights, and for nothing else. You can end access in the health store at any time, and remove the summaries in Settings.',
  ],
  'What an employer sees': [
    'Nothing, unless you join their organisation. Then their dashboard shows how many people take part and, once at least five contribute, figures for the whole team. In a small team, a change in those figures can hint at how a newcomer is doing.',
    'It never shows a name, anyone’s own score, an entry or health data. Your score counts towards the team’s figures, including any points that health data added to it.',
  ],
  'What never happens': [
    'Your data is not sold and not used for advertising. The app has no analytics or trackers, and sends your entries only to your server.',
  ],
  'Taking it with you, or deleting it': [
    'In Settings you can export everything, or delete your account. Deleting removes your data from the server at once, and from each of your devices when it next connects.',
    'Past team figures stay, with nothing in them that names you. Any backup that the server’s operator made lasts until they discard it.',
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
