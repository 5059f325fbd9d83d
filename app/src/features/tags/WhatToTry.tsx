import type { LocalDate } from '@burnout/core/calendar';
import { adviceBand, notBeingTested, suggestionsFor } from '@burnout/core/insights';
import type { Tag } from '@burnout/core/journal';
import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useMayExperiment } from '../../data/findings';
import { useHistory, useJournal } from '../../data/journal';
import { Row, Section } from '../../ui';

const SHOWN = 2;

/** `withAdvice` is false where the days give no reason to change anything. */
export function WhatToTry({ tag, withAdvice, today }: { tag: Tag; withAdvice: boolean; today: LocalDate }) {
  const navigation = useNavigation();
  const mayExperiment = useMayExperiment();
  const band = adviceBand(useHistory(), today);
  const fitting = notBeingTested(suggestionsFor({ kind: tag.kind, tag }, band), useJournal(), today);
  const advice = withAdvice ? fitting.slice(0, SHOWN) : [];
  if (advice.length === 0 && !mayExperiment) return null;
  return (
    <Section title="What to try" rows>
      {advice.map(({ id, action, how, script }) => (
        <Row key={id} title={action} detail={script ? `${how} You could say: “${script}”` : how} />
      ))}
      {mayExperiment && (
        <Row
          icon={FlaskConical}
          title={tag.kind === 'booster' ? 'Find out if it helps' : 'Find out what helps'}
          onPress={() => navigation.navigate('NewExperiment', { tag: tag.id })}
        />
      )}
    </Section>
  );
}
