import {
  actionProblem,
  drawPlan,
  EXPERIMENT_LENGTHS,
  experimentsOf,
  ideasFor,
  newExperiment,
  runningExperiment,
  whyNoExperiment,
  type ExperimentLength,
  type Idea,
} from '@burnout/core/experiments';
import { adviceBand, suggestionById } from '@burnout/core/insights';
import { cleanText, dateForGoal, LIMITS } from '@burnout/core/journal';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState } from 'react';
import { useNearDayName, useNow } from '../../data/clock';
import { randomBytes, useHistory, useJournal, useJournalStore } from '../../data/journal';
import {
  Button,
  Chip,
  Empty,
  Field,
  Inline,
  Screen,
  Segmented,
  Stack,
  SwitchRow,
  Text,
  trySaving,
} from '../../ui';

const TITLE = 'Find out if it helps';
const LENGTHS = EXPERIMENT_LENGTHS.map((value) => ({ value, label: `${value / 7} weeks` }));
const toss = () => randomBytes(1)[0]! < 128;

/** Where the idea came from: ids of a suggestion or a tag, or the first date of an experiment to repeat. */
type Source = { suggestion?: string; tag?: string; repeat?: string } | undefined;

export function NewExperiment({ route }: StaticScreenProps<Source>) {
  const navigation = useNavigation();
  const journal = useJournal();
  const history = useHistory();
  const today = useNow().localDate;
  const running = runningExperiment(journal, today);
  if (running) {
    return (
      <Screen title={TITLE}>
        <Empty
          icon={FlaskConical}
          title="One at a time"
          text={`You are trying “${running.action}”. Two at once would blur each other.`}
        >
          <Button
            label="See your experiment"
            onPress={() => navigation.navigate('Experiment', { localDate: running.localDate })}
          />
        </Empty>
      </Screen>
    );
  }
  if (whyNoExperiment(journal, history, today)) {
    return (
      <Screen title={TITLE}>
        <Empty
          icon={HeartHandshake}
          title="Rest comes first"
          text="While your score is high, do what helps on any day that you can. An experiment can wait."
        >
          <Button label="Find support" onPress={() => navigation.navigate('Support')} />
        </Empty>
      </Screen>
    );
  }

  const source = route.params;
  const earlier = experimentsOf(journal).find(({ localDate }) => localDate === source?.repeat);
  const suggestion = suggestionById(source?.suggestion ?? null);
  const tag = journal.tags.find(({ id }) => id === source?.tag);
  const ideas = ideasFor({ suggestion, tag }, adviceBand(history, today));
  const first = earlier ?? (tag || suggestion?.daily ? ideas[0] : undefined);
  return <Form key={first?.action} ideas={ideas} first={first} />;
}

function Form({ ideas, first }: { ideas: Idea[]; first: Idea | undefined }) {
  const navigation = useNavigation();
  const store = useJournalStore();
  const now = useNow();
  const nameOf = useNearDayName();
  const [idea, setIdea] = useState<Idea>({
    action: first?.action ?? '',
    workdaysOnly: !!first?.workdaysOnly,
  });
  const [chosenLength, setLength] = useState<ExperimentLength | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  // Working days alone are few, so they need the longer run.
  const length = chosenLength ?? (idea.workdaysOnly ? 42 : 28);
  const localDate = dateForGoal(now);

  const edit = (part: Partial<Idea>) => {
    setIdea({ ...idea, ...part });
    setProblem(null);
  };
  const start = () => {
    const found = actionProblem(idea.action);
    if (found) return setProblem(found);
    const put = newExperiment({
      ...idea,
      action: cleanText(idea.action),
      localDate,
      plan: drawPlan(length, toss),
    });
    const onSaved = () => navigation.dispatch(StackActions.replace('Experiment', { localDate }));
    void trySaving(store.save([{ table: 'experiments', put }], { onSaved }));
  };

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          kind="main"
          label={`Start ${nameOf(localDate).replace(/^(Today|Tomorrow)$/, (word) => word.toLowerCase())}`}
          onPress={start}
        />
      }
    >
      <Text>
        Chance picks half of your days as “do it” days. On the others, live as usual: nothing is off limits.
        That way, a bad week that ends by itself cannot take the credit.
      </Text>
      <Stack gap="s">
        <Field
          label="What will you do?"
          placeholder="In your own words, or pick below"
          value={idea.action}
          limit={LIMITS.goal}
          error={problem}
          multiline
          onChangeText={(action) => edit({ action })}
        />
        <Inline wrap>
          {ideas
            .filter(({ action }) => action !== idea.action)
            .map((other) => (
              <Chip key={other.action} label={other.action} onPress={() => edit(other)} />
            ))}
        </Inline>
        <SwitchRow
          title="Only on working days"
          checked={idea.workdaysOnly}
          onChange={(workdaysOnly) => edit({ workdaysOnly })}
        />
      </Stack>
      <Stack gap="xs">
        <Segmented label="Length" options={LENGTHS} value={length} onChange={setLength} />
        <Text variant="small" tone="soft">
          Six weeks gives a clearer answer. You can stop at any time.
        </Text>
      </Stack>
    </Screen>
  );
}
