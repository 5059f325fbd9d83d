import { ModelServer } from './testing/model-server';
import { simulate } from './testing/simulation';

const RUNS = Number(process.env.SYNC_RUNS ?? 200);
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);

test(
  `three devices converge, with nothing lost or brought back, in ${RUNS} seeded runs`,
  async () => {
    let textsChecked = 0;
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++)
      textsChecked += await simulate(seed, new ModelServer([3, 10, 2000][seed % 3])).catch((cause) => {
        throw new Error(`Seed ${seed} failed`, { cause });
      });
    expect(textsChecked).toBeGreaterThan(RUNS * 3);
  },
  60_000 + RUNS * 1000,
);
