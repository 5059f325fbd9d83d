import { adviceFor, mediansOf, type TeamFigures } from '@burnout/core/teams';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useFiguresByPeriod, type Org } from '../../data/team';
import { Button, Columns, Row, Screen, Section, toast } from '../../ui';
import { Explanation, Figures, Freshness, Thresholds } from '../../ui/team';
import { ActionLog } from './ActionLog';
import { ForAdmins } from './ForAdmins';
import { InviteCode } from './InviteCode';
import { loadReportCode, Report } from './Report';

export function Team() {
  return <ForAdmins title="Team">{(name, org) => <Dashboard name={name} org={org} />}</ForAdmins>;
}

async function download(name: string, figures: TeamFigures) {
  try {
    const { teamWeeksCsv, files } = await loadReportCode();
    const latest = figures.weeks[figures.weeks.length - 1]?.weekStart;
    await files.saveCsv({ name: `team-weeks-${latest}.csv`, text: teamWeeksCsv(name, figures) });
  } catch {
    toast("The file couldn't be saved. Try again.");
  }
}

function Dashboard({ name, org }: { name: string; org: Org | undefined }) {
  const { navigate } = useNavigation();
  const query = useFiguresByPeriod();
  const { figures, period } = query;
  const [reporting, setReporting] = useState(false);
  const hasTrend = figures !== undefined && mediansOf(figures.weeks).length > 0;

  return (
    <Screen
      full
      title="Team"
      subtitle={name}
      actions={
        hasTrend && (
          <>
            {figures.weeks.some((week) => week.closed) && (
              <Button
                icon={FileText}
                label="Report"
                spoken="Quarterly report"
                onPress={() => setReporting(true)}
              />
            )}
            <Button
              icon={Download}
              label="CSV"
              spoken="Download CSV"
              onPress={() => download(name, figures)}
            />
          </>
        )
      }
    >
      <Freshness {...query} />
      {figures && (
        <>
          <Figures
            figures={figures}
            period={period}
            onOpenTeam={(id) => navigate('TeamTrend', { id: String(id) })}
          />
          <Columns
            left={
              <>
                {(hasTrend || figures.actions.length > 0) && <ActionLog figures={figures} />}
                {org && <InviteCode org={org} first={!hasTrend} />}
              </>
            }
            right={
              <>
                <Section title="Your organisation" rows>
                  <Row
                    icon={QrCode}
                    title="Invite people"
                    detail="Link, QR code and launch message"
                    onPress={() => navigate('TeamInvite')}
                  />
                  <Row
                    icon={Settings}
                    title="Manage"
                    detail="Teams, admins, leavers and support contact"
                    onPress={() => navigate('TeamManage')}
                  />
                  <Row
                    icon={Eye}
                    title="What my employer sees"
                    detail="Every member can open these same figures"
                    onPress={() => navigate('EmployerView')}
                  />
                </Section>
                <Section title="About the figures" rows>
                  {hasTrend && (
                    <Explanation title="What an employer can do" points={adviceFor(figures.weeks)} />
                  )}
                  <Thresholds />
                </Section>
              </>
            }
          />
        </>
      )}
      {reporting && <Report name={name} onClose={() => setReporting(false)} />}
    </Screen>
  );
}
