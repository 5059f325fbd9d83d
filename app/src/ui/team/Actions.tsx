import { fullDate } from '@burnout/core/calendar';
import {
  actionsFor,
  describeAction,
  NO_CAUSE,
  RECENT_WEEKS,
  type Action,
  type TeamFigures,
} from '@burnout/core/teams';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Folded, Row, Section, Stack, Text } from '..';

interface Props {
  figures: TeamFigures;
  teamId?: number | null;
  /** For an admin: what a press on an action does, and the button that adds one. */
  onEdit?: (action: Action) => void;
  children?: ReactNode;
}

/** What the employer did, newest first, with the weeks on either side. */
export function Actions({ figures, teamId = null, onEdit, children }: Props) {
  // The older ones come with their weeks, under "All weeks".
  const since = figures.weeks.length === RECENT_WEEKS + 1 ? figures.weeks[0]!.weekStart : '';
  const actions = actionsFor(figures.actions, teamId).reverse();
  if (actions.length === 0 && !onEdit) return null;
  return (
    <Section title="Actions taken" rows={actions.length > 0}>
      <Stack>
        {actions.length > 0 && (
          <View>
            <Folded items={actions} first={4} name="actions">
              {(action) => {
                const { who, around } = describeAction(
                  { ...action, teamId: teamId || action.teamId },
                  figures,
                );
                const whose = action.teamId === null ? 'Everyone' : who;
                return (
                  <Row
                    key={action.id}
                    title={action.text}
                    detail={`${whose}, from ${fullDate(action.date)}`}
                    onPress={onEdit && (() => onEdit(action))}
                  >
                    {action.date >= since && <Text variant="small">{around}</Text>}
                  </Row>
                );
              }}
            </Folded>
          </View>
        )}
        <Text variant="small" tone="soft">
          {actions.length > 0
            ? NO_CAUSE
            : 'Record a change, such as “No meetings on Fridays”. It is marked on the chart, and members see it.'}
        </Text>
        {children}
      </Stack>
    </Section>
  );
}
