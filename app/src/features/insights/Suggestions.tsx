import {
  adviceBand,
  currentBand,
  fewSuggestions,
  lowestRatingLately,
  type Suggestion,
} from '@burnout/core/insights';
import { dateForGoal } from '@burnout/core/journal';
import { BAND_DETAILS } from '@burnout/core/scoring';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState } from 'react';
import { useNow } from '../../data/clock';
import { useHistory, useJournal } from '../../data/journal';
import { Button, Note, Section, Stack, Text } from '../../ui';
import { Catalogue } from './Catalogue';
import { SuggestionRow } from './SuggestionRow';
import type { GoalChoice } from './use-goal-choice';

/** Three that fit the band and the day, with the whole catalogue one tap away. `except` is on a card already. */
export function Suggestions({ goal, except }: { goal: GoalChoice; except: Suggestion | undefined }) {
  const navigation = useNavigation();
  const journal = useJournal();
  const history = useHistory();
  const now = useNow();
  const [all, setAll] = useState(false);
  const own = currentBand(history, now.localDate);
  const band = adviceBand(history, now.localDate);
  const date = dateForGoal(now);
  const lowest = lowestRatingLately(journal, now.localDate)?.key;
  return (
    <Stack gap="l">
      <Section
        title="Recovery suggestions"
        aside={own ? `${goal.day} · ${BAND_DETAILS[own].name} band` : goal.day}
        rows
      >
        {!all &&
          fewSuggestions(journal, { band, date, lowest, except }).map((suggestion) => (
            <SuggestionRow key={suggestion.id} suggestion={suggestion} goal={goal} />
          ))}
        <Button
          kind="quiet"
          icon={all ? ChevronUp : ChevronDown}
          label={all ? 'Just three' : 'All suggestions'}
          onPress={() => setAll(!all)}
        />
      </Section>
      {all && <Catalogue own={band} date={date} goal={goal} />}
      {band === 'high' && (
        <Note
          icon={HeartHandshake}
          text="Small steps may not be enough at this level. A qualified professional can help."
        >
          <Button kind="quiet" label="Who to talk to" onPress={() => navigation.navigate('Support')} />
        </Note>
      )}
      <Text variant="small" tone="soft">
        General ideas, not medical advice. No clinician has reviewed them.
      </Text>
    </Stack>
  );
}
