/** What writes the CSV and the report. It is large, and most visits to the dashboard need neither. */
export async function loadOutput() {
  const [{ teamReport, teamWeeksCsv }, { files }] = await Promise.all([
    import('@burnout/core/transfer'),
    import('../../platform/files'),
  ]);
  return { teamReport, teamWeeksCsv, files };
}
