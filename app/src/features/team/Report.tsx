import { counted } from '@burnout/core/journal';
import { quartersOf } from '@burnout/core/teams';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useServerAction } from '../../data/server-action';
import { useTeamFigures } from '../../data/team';
import { Chip, Dialog, Folded, Problem, Stack } from '../../ui';
import { Freshness } from '../../ui/team';

/** A quarter that has only just begun is less likely to be wanted than the one before. */
const WEEKS_WORTH_A_REPORT = 4;

export function Report({ name, onClose }: { name: string; onClose: () => void }) {
  const query = useTeamFigures(true);
  const { figures } = query;
  const quarters = figures ? quartersOf(figures) : [];
  const [picked, setPicked] = useState<string | null>(null);
  const quarter =
    picked ?? (quarters.find(({ weeks }) => weeks >= WEEKS_WORTH_A_REPORT) ?? quarters[0])?.name;
  const printing = useServerAction(async () => {
    const { teamReport, files } = await loadReportCode();
    await files.printPage(
      `strain-report-${quarter!.toLowerCase().replaceAll(' ', '-')}`,
      teamReport(name, figures!, quarter!),
    );
    onClose();
  });
  const label = Platform.OS === 'web' ? 'Print or save as PDF' : 'Share as PDF';
  return (
    <Dialog
      title="Quarterly report"
      text="One page, with the trend, the teams, band shares and actions."
      action={{ label, disabled: !quarter, busy: printing.busy, onPress: () => printing.run() }}
      onCancel={onClose}
    >
      {(!figures || query.offline) && <Freshness {...query} />}
      <Stack gap="s" role="radiogroup" aria-label="Quarter">
        <Folded items={quarters} first={4} name="quarters">
          {(each) => (
            <Chip
              key={each.name}
              radio
              label={`${each.name}, ${counted(each.weeks, 'week')}`}
              checked={each.name === quarter}
              onPress={() => setPicked(each.name)}
            />
          )}
        </Folded>
      </Stack>
      <Problem text={printing.error && 'The page could not be made. Please try again.'} />
    </Dialog>
  );
}

/** What writes the CSV and the report. It is large, and most visits to the dashboard need neither. */
export async function loadReportCode() {
  const [{ teamReport, teamWeeksCsv }, { files }] = await Promise.all([
    import('@burnout/core/transfer'),
    import('../../platform/files'),
  ]);
  return { teamReport, teamWeeksCsv, files };
}
