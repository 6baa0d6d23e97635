import { z } from 'zod';
import { OperatorError } from './errors.js';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;
const PLACEHOLDER_PATTERN = /change|example|password|secret/i;
const REPETITION_PATTERN = /^(.+)\1+$/;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export const isLoopbackUrl = (url) => LOOPBACK_HOSTS.includes(new URL(url).hostname);

const isStrongSecret = (secret) =>
  secret.length >= MIN_SECRET_LENGTH &&
  new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS &&
  !PLACEHOLDER_PATTERN.test(secret) &&
  !REPETITION_PATTERN.test(secret);

const secretSchema = z
  .string()
  .refine(
    isStrongSecret,
    `must be at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -hex 32"`
  );

const createIntegerSchema = (min, max) =>
  z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);

const portSchema = createIntegerSchema(0, 65535);

const publicUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an https:// URL', abort: true })
  .refine((url) => url.startsWith('https:') || isLoopbackUrl(url), 'must be an https:// URL');

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

// A /0 range would let every client choose its own address.
const isProxyRange = (range) => proxySchema.safeParse(range).success && !range.endsWith('/0');

const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((range) => range.trim()))
  .refine(
    (ranges) => ranges.every(isProxyRange),
    'must list the addresses or CIDR ranges of your own proxies, such as loopback,10.0.0.0/24'
  );

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  PUBLIC_URL: publicUrlSchema,
  TOKEN_SECRET: secretSchema,
  FILES_DIR: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an email address'),
  MEDIA_PORT: portSchema.default(4001),
  MEDIA_ADDRESS: z.ipv4('must be the IPv4 address at which phones reach this server'),
  TRUSTED_PROXIES: proxyListSchema.prefault('loopback'),
  USER_REQUESTS_PER_MINUTE: createIntegerSchema(60, 1_000_000).default(1200),
  METRICS_TOKEN: secretSchema.optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent'
    )
    .default('info'),
});

/** Validates the environment variables and returns the server's configuration. */
export function readConfig(environment) {
  // An empty variable counts as unset. Otherwise `PORT=` would be read as port 0.
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(settings);
  if (error) {
    const lines = error.issues.map(
      ({ path: [name], message }) => `${name} ${name in settings ? message : 'is not set'}.`
    );
    throw new OperatorError(lines.join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL.replace(/\/$/, ''),
    tokenSecret: data.TOKEN_SECRET,
    filesDirectory: data.FILES_DIR,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    mediaPort: data.MEDIA_PORT,
    mediaAddress: data.MEDIA_ADDRESS,
    trustedProxies: data.TRUSTED_PROXIES,
    userRequestsPerMinute: data.USER_REQUESTS_PER_MINUTE,
    metricsToken: data.METRICS_TOKEN,
    logLevel: data.LOG_LEVEL,
  };
}
