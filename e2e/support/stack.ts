import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ensureServer } from '../../cli/src/build/server';
import { Cluster } from '../../cli/src/postgres/cluster';
import { APP_NAME } from '../../cli/src/postgres/create';
import { ensurePostgres } from '../../cli/src/postgres/programs';
import { serverEnvironment, startServer } from '../../cli/src/serve/server';
import { Api } from './api';
import { sqlOn, type Sql } from './sql';

const run = promisify(execFile);
type Environment = Record<string, string>;

const NO_REAL_PUSH = { BURNOUT_PUSH_SERVICES: 'none' };

/** One server process. It keeps its address across restarts. */
class Server {
  /** Every line that it has written, over all its starts. */
  readonly log: string[] = [];
  private running?: Awaited<ReturnType<typeof startServer>>;

  constructor(private env: NodeJS.ProcessEnv) {}

  get url() {
    return `http://127.0.0.1:${this.running!.port}`;
  }
  get pid() {
    return this.running!.child.pid!;
  }
  /** A client that is not signed in. */
  get api() {
    return new Api(this.url);
  }

  async start(env: Environment = {}) {
    this.env = { ...this.env, PORT: String(this.running?.port ?? 0), ...env };
    this.running = await startServer(await ensureServer(), this.env, ({ text }) => this.log.push(text));
  }
  stop = () => this.running?.stop();
  kill = () => this.running?.stop('SIGKILL');

  /** Runs an operator's command, such as `reset-link`, and resolves with what it prints. */
  async command(...args: string[]) {
    const env = { BURNOUT_PUBLIC_URL: this.url, ...this.env };
    return (await run(await ensureServer(), args, { env })).stdout;
  }
}

/** A database and its servers, run by the same code as `npm start`. */
export class Stack {
  readonly dataDir = mkdtempSync(join(tmpdir(), 'burnout-test-'));
  /** `start()`, `stop()`, `stop('SIGKILL')`, and the addresses `url` and `adminUrl`. */
  readonly postgres: Cluster;
  /** As the superuser, so that row-level security hides nothing. */
  readonly sql: Sql;
  private readonly servers: Server[] = [];

  private constructor(
    private readonly env: Environment,
    private readonly borrowed?: Cluster,
  ) {
    this.postgres = borrowed ?? new Cluster(this.dataDir);
    this.sql = sqlOn(this.postgres.adminUrl);
  }

  /**
   * `env` is added to the environment of each of its servers. `prepare` runs before the first one starts.
   * Given a running Postgres, it empties that one's database, which is far quicker than making its own.
   */
  static async start(
    env: Environment = {},
    prepare?: (stack: Stack) => Promise<void>,
    borrowed?: Cluster,
  ): Promise<Stack> {
    const stack = new Stack(env, borrowed);
    try {
      await (borrowed ? stack.emptyDatabase() : stack.postgres.start());
      await prepare?.(stack);
      await stack.addServer();
      return stack;
    } catch (error) {
      await stack.close();
      throw error;
    }
  }

  get server() {
    return this.servers[0];
  }
  get url() {
    return this.server.url;
  }
  get api() {
    return this.server.api;
  }

  /** Another server on the same database, secret and data folder. */
  async addServer(env: Environment = {}): Promise<Server> {
    // Nothing is inherited, so that a developer's own mail or database settings cannot reach a test.
    const base = serverEnvironment(this.dataDir, this.postgres.url);
    const server = new Server({ ...base, ...NO_REAL_PUSH, ...this.env, ...env });
    this.servers.push(server);
    await server.start();
    return server;
  }

  /** Runs one of Postgres's programs, such as pgbench, and resolves with what it prints. */
  async postgresTool(name: string, ...args: string[]) {
    return (await run(join(await ensurePostgres(), name), args)).stdout;
  }

  /** Backs the database up, and resolves with the file. */
  async dump(): Promise<string> {
    const file = join(this.dataDir, `${randomUUID()}.dump`);
    await this.postgresTool('pg_dump', '--format=custom', `--file=${file}`, this.postgres.adminUrl);
    return file;
  }

  /** Stops the servers, replaces the database with the backup, and starts them again. */
  async restore(file: string) {
    await Promise.all(this.servers.map((server) => server.stop()));
    const options = ['--clean', '--create', '--exit-on-error', `--dbname=${this.maintenanceUrl}`];
    await this.postgresTool('pg_restore', ...options, file);
    for (const server of this.servers) await server.start();
  }

  async close() {
    await Promise.all(this.servers.map((server) => server.kill()));
    if (!this.borrowed) await this.postgres.close();
    rmSync(this.dataDir, { recursive: true, force: true });
  }

  private get maintenanceUrl() {
    return Object.assign(new URL(this.postgres.adminUrl), { pathname: 'postgres' }).href;
  }

  private async emptyDatabase() {
    const sql = sqlOn(this.maintenanceUrl);
    await sql(`DROP DATABASE ${APP_NAME} WITH (FORCE)`);
    await sql(`CREATE DATABASE ${APP_NAME} OWNER ${APP_NAME}`);
  }
}
