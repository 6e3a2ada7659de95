import pg from 'pg';
import { startServerProcess } from '../../bench/support/serverProcess.js';
import { startMailSink } from '../../dev/standIns.js';
import { connectDatabase, disconnectDatabase, selectRows } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { LOOPBACK_ADDRESS, PORTS } from './ports.js';
import { PostgresCluster } from './PostgresCluster.js';
import { startPushMocks } from './pushMocks.js';
import { TcpProxy } from './TcpProxy.js';
import { waitUntil } from './waitUntil.js';

/** Two server processes behind a load balancer, with a PostgreSQL cluster and an SMTP server of their own. */
export class Deployment {
  url = `http://${LOOPBACK_ADDRESS}:${PORTS.loadBalancer}`;
  loadBalancer = new TcpProxy(PORTS.loadBalancer, PORTS.servers);
  servers = [];
  /** The recipient of each mail that the SMTP server accepted. */
  mailRecipients = [];
  #cleanups = [];

  /** Also connects this process's models to the cluster. */
  async start({ hasPushMocks }) {
    this.cluster = new PostgresCluster(PORTS.database);
    this.#cleanups.push(() => this.cluster.remove());
    this.cluster.initialize();
    await this.cluster.start();
    await connectDatabase(this.cluster.url);
    this.#cleanups.push(disconnectDatabase);
    await migrateDatabase(this.cluster.url);

    const mailSink = await startMailSink((mail) => this.mailRecipients.push(mail.to.text));
    this.smtpProxy = new TcpProxy(PORTS.smtp, [Number(new URL(mailSink.smtpUrl).port)]);
    this.#cleanups.push(mailSink.stop, () => this.smtpProxy.stop());
    await this.smtpProxy.start();

    if (hasPushMocks) {
      this.pushMocks = await startPushMocks();
      this.#cleanups.push(this.pushMocks.stop);
    }

    this.#cleanups.push(() => this.stopServers('SIGKILL'));
    await Promise.all(PORTS.servers.map((port, index) => this.startServer(index)));
    this.#cleanups.push(() => this.loadBalancer.stop());
    await this.loadBalancer.start();
  }

  async startServer(index) {
    const { entryPath, environment } = this.pushMocks?.serverOptions ?? {};
    this.servers[index] = await startServerProcess({
      databaseUrl: this.cluster.url,
      port: PORTS.servers[index],
      entryPath,
      environment: { ...environment, SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${PORTS.smtp}` },
    });
  }

  /** Resolves to the exit codes. */
  stopServers(signal) {
    return Promise.all(this.servers.map((server) => server.stop(signal)));
  }

  /**
   * Locks the class's row and resolves once several transactions wait for it, so that a fault is certain to hit
   * bookings in flight. Returns a function that releases the lock.
   */
  async blockBookings(classId) {
    const client = new pg.Client(this.cluster.url);
    // A database restart ends this connection too.
    client.on('error', () => {});
    await client.connect();
    await client.query('BEGIN');
    await client.query('SELECT FROM class_sessions WHERE id = $1 FOR UPDATE', [classId]);
    await waitUntil('4 transactions wait for the class lock', async () => {
      return (await selectRows('SELECT pid FROM pg_locks WHERE NOT granted')).length >= 4;
    });
    return () => client.end();
  }

  /** Returns the jobs that deliver a mail or a push and have not succeeded yet. */
  listDeliveryJobs() {
    return selectRows(
      `SELECT id, task_identifier AS "taskName", locked_by AS "lockedBy", last_error AS "lastError"
       FROM graphile_worker.jobs WHERE task_identifier IN ('sendPasswordResetMail', 'deliverPush')`,
    );
  }

  async remove() {
    for (const cleanUp of this.#cleanups.toReversed()) await cleanUp();
  }
}
