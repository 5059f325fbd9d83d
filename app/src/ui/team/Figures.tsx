import type { TeamFigures } from '@burnout/core/teams';
import { BandShares } from './BandShares';
import { Heatmap } from './Heatmap';
import { ThisWeek } from './ThisWeek';
import { WeeklyMedians, type Period } from './WeeklyMedians';

interface Props {
  figures: TeamFigures;
  period: Period;
  onOpenTeam: (id: number) => void;
}

/** All that is published of an organisation, but its actions. */
export function Figures({ figures, period, onOpenTeam }: Props) {
  return (
    <>
      <ThisWeek figures={figures} />
      <Heatmap figures={figures} onOpen={onOpenTeam} />
      <WeeklyMedians weeks={figures.weeks} actions={figures.actions} period={period} />
      <BandShares weeks={figures.weeks} />
    </>
  );
}
