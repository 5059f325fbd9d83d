import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { reportProblem } from '../system/problem';
import { describeQueries, SQL_DATA } from './sql-data';

async function writeSqlData() {
  const files = await describeQueries();
  rmSync(SQL_DATA, { recursive: true, force: true });
  mkdirSync(SQL_DATA);
  for (const [name, text] of files) writeFileSync(join(SQL_DATA, name), text);
  console.log(`Described ${files.size} queries in ${SQL_DATA}.`);
}

await writeSqlData().catch(reportProblem);
