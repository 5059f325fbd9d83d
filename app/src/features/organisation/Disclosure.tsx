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
        title="The median score each week, overall and by team"
        detail={`Only for groups with at least ${CONTRIBUTORS_FOR_A_MEDIAN} contributors`}
      />
      <Row
        icon={Eye}
        title="Roughly what share is in each band"
        detail={`Blurred, and only for a finished week with at least ${CONTRIBUTORS_FOR_SHARES} contributors`}
      />
    </Section>
  );
}

export function NeverSeen() {
  return (
    <Section title="Your employer is never shown" rows>
      <Row icon={EyeOff} title="A list of who has joined, or who is in which team" />
      <Row icon={EyeOff} title="Which score or band is yours" />
      <Row
        icon={EyeOff}
        title="Your check-ins, reflections, goals, tags or health data"
        detail="These are encrypted on your device, so the server cannot read them either"
      />
    </Section>
  );
}

export function YourPart() {
  return (
    <Section title="Your part in the figures">
      <Text>
        Your device sends one number a week: your average score, starting with any week in progress. It is
        stored without your name, and erased when the week closes. If you have linked health data, it can
        adjust that score.
      </Text>
      <Text>
        You can pause or leave at any time and keep all your data. You then drop out of every week that has
        not closed, though a median that has already been shown stays.
      </Text>
    </Section>
  );
}

export function Limits() {
  return (
    <Section title="The limits">
      <Text>
        An employer who knows when you joined, left or moved can compare weeks and guess your band. The
        smaller and steadier the team, and the more weeks they compare, the better the guess. An admin who
        fills a team with fake accounts could work out your number.
      </Text>
      <Text>
        Whoever runs the server knows that you are a member. They could watch it for your weekly number, or
        alter the web app that it serves. Ask who that is if you don’t know.
      </Text>
    </Section>
  );
}
