import { CONTRIBUTORS_FOR_A_MEDIAN, CONTRIBUTORS_FOR_SHARES } from '@burnout/core/teams';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Row, Section, Text } from '../../ui';

export function Seen() {
  return (
    <Section title="Your employer sees" rows>
      <Row icon={Eye} title="How many people have joined, and how many had a score each week" />
      <Row
        icon={Eye}
        title="The team's median score each week"
        detail={`Only with at least ${CONTRIBUTORS_FOR_A_MEDIAN} contributors`}
      />
      <Row
        icon={Eye}
        title="The share of the team in each band"
        detail={`Only for a finished week with at least ${CONTRIBUTORS_FOR_SHARES} contributors`}
      />
    </Section>
  );
}

export function NeverSeen() {
  return (
    <Section title="Your employer never sees" rows>
      <Row icon={EyeOff} title="Your name or email, or a list of who has joined" />
      <Row icon={EyeOff} title="Your score, your band or your check-ins" />
      <Row icon={EyeOff} title="Your reflections, goals, boosters, drainers or insights" />
      <Row icon={EyeOff} title="Your health data" />
    </Section>
  );
}

export function YourPart() {
  return (
    <Section title="Your part in the figures">
      <Text>
        Your average score for each week feeds the team's figures, starting with any week still in progress.
        Nothing else of yours does. If you have linked health data, it can adjust that score.
      </Text>
      <Text>
        You can leave at any time and keep all your data. You then drop out of every week that has not closed,
        though a median that has already been shown is not worked out again.
      </Text>
      <Text variant="small" tone="soft">
        In a small team, an employer who knows when you joined could compare two medians and guess which side
        of them you are on. These limits also cannot stop an admin who fills a team with fake accounts, or
        whoever runs the server.
      </Text>
    </Section>
  );
}
