import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { z } from 'zod';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));
const APNS_SETTINGS = ['APNS_KEY_PATH', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'];

const databaseSettings = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
});

// The forms that Express's "trust proxy" accepts, except those that trust any address.
const proxyAddress = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  { error: 'must be an IP address, a subnet, "loopback", "linklocal" or "uniquelocal"' },
);
const proxyList = z
  .string()
  .transform((list) => list.trim().split(/\s*,\s*/))
  .pipe(z.array(proxyAddress));

const serverSettings = databaseSettings
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    PUBLIC_URL: z
      .url({
        protocol: /^https?$/,
        error: 'must be the http(s):// URL at which phones reach this server',
      })
      .regex(/^[^?#]*$/, 'must have no query or fragment'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string({ error: 'must be the sender address' }).includes('@'),
    AUTH_REQUESTS_PER_IP_PER_MINUTE: z.coerce.number().int().positive().default(300),
    TRUSTED_PROXIES: proxyList.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    APNS_KEY_PATH: z.string().optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_TOPIC: z.string().optional(),
    APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
    FCM_SERVICE_ACCOUNT_PATH: z.string().optional(),
  })
  .refine(
    (settings) =>
      APNS_SETTINGS.every((name) => settings[name]) || !APNS_SETTINGS.some((name) => settings[name]),
    {
      path: [APNS_SETTINGS.join(', ')],
      error: 'must be set together',
    },
  );

function parseSettings(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    const issueLines = error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(['Invalid configuration (environment or server/.env):', ...issueLines].join('\n'));
  }
  return data;
}

/** Returns the process's environment, with `server/.env` supplying the variables that it lacks. */
export function readEnvironment() {
  const environment = { ...process.env };
  dotenv.config({ path: ENV_FILE_PATH, processEnv: environment, quiet: true });
  return environment;
}

export function parseDatabaseUrl(environment) {
  return parseSettings(databaseSettings, environment).DATABASE_URL;
}

export function parseConfig(environment) {
  const settings = parseSettings(serverSettings, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL.replace(/\/$/, ''),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    authRequestsPerIpPerMinute: settings.AUTH_REQUESTS_PER_IP_PER_MINUTE,
    trustedProxies: settings.TRUSTED_PROXIES ?? false,
    logLevel: settings.LOG_LEVEL,
    apns: settings.APNS_KEY_PATH && {
      keyPath: settings.APNS_KEY_PATH,
      keyId: settings.APNS_KEY_ID,
      teamId: settings.APNS_TEAM_ID,
      topic: settings.APNS_TOPIC,
      isProduction: settings.APNS_ENVIRONMENT === 'production',
    },
    fcmServiceAccountPath: settings.FCM_SERVICE_ACCOUNT_PATH,
  };
}
