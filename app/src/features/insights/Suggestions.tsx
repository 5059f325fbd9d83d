import { dayNumber, type LocalDate } from '@burnout/core/calendar';
import { MOMENT_NAMES, suggestionsIn, WORK_NAMES, type Suggestion } from '@burnout/core/insights';
import { BANDS, type Band } from '@burnout/core/journal';
import { BAND_DETAILS, standingOn } from '@burnout/core/scoring';
import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState } from 'react';
import { useHistory } from '../../data/journal';
import { Button, Folded, Note, Row, Section, Segmented, Stack, Text } from '../../ui';
import { GoalChip } from './GoalChip';
import type { GoalChoice } from './use-goal-choice';

const BAND_OPTIONS = BANDS.map((value) => ({ value, label: BAND_DETAILS[value].name }));
const ROWS_AT_FIRST = 2;

/** Different ones lead each day. Those for one kind of work follow those that suit anyone. */
function inTurn(suggestions: readonly Suggestion[], today: LocalDate): Suggestion[] {
  const general = suggestions.filter(({ work }) => !work);
  const turn = dayNumber(today) % general.length;
  return [...general.slice(turn), ...general.slice(0, turn), ...suggestions.filter(({ work }) => work)];
}

export function Suggestions({ today, goal }: { today: LocalDate; goal: GoalChoice }) {
  const navigation = useNavigation();
  const own = standingOn(useHistory(), today)?.band;
  const [chosen, setChosen] = useState<Band | null>(null);
  const band = chosen ?? own ?? 'watch';
  const suggestions = suggestionsIn(band);
  return (
    <Stack gap="l">
      <Stack gap="s">
        <Text variant="heading" level={2}>
          Recovery suggestions
        </Text>
        <Text variant="small" tone="soft">
          {`${own ? `Your band is ${BAND_DETAILS[own].name}.` : 'Once you have a score, these follow your band.'} Any of them can be your daily goal.`}
        </Text>
        <Segmented
          label="Suggestions for the band"
          options={BAND_OPTIONS}
          value={band}
          onChange={setChosen}
        />
      </Stack>
      {band === 'high' && (
        <Note
          icon={HeartHandshake}
          text="Small steps may not be enough at this level. A doctor or another qualified professional can help."
        >
          <Button kind="quiet" label="Who to talk to" onPress={() => navigation.navigate('Support')} />
        </Note>
      )}
      {Object.entries(MOMENT_NAMES).map(([moment, name]) => (
        <Section key={moment} title={name} rows>
          <Folded
            items={inTurn(
              suggestions.filter((suggestion) => suggestion.moment === moment),
              today,
            )}
            first={ROWS_AT_FIRST}
            name={name.toLowerCase()}
          >
            {({ id, action, how, minutes, work }) => (
              <Row
                key={id}
                title={action}
                detail={`${minutes} min${work ? ` · ${WORK_NAMES[work]}` : ''} · ${how}`}
                control={<GoalChip text={action} goal={goal} />}
              />
            )}
          </Folded>
        </Section>
      ))}
      <Text variant="small" tone="soft">
        These are general ideas, not medical advice. No clinician has reviewed them.
      </Text>
    </Stack>
  );
}
