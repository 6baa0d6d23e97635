import { z } from 'zod';
import { OperatorError } from './errors.js';

const portSchema = z.coerce.number().int().min(0).max(65535);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  PUBLIC_URL: z.url(),
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
  FILES_DIR: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  MEDIA_PORT: portSchema.default(4001),
  MEDIA_ADDRESS: z.ipv4(),
  TRUSTED_PROXIES: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Validates the environment variables and returns the server's configuration. */
export function readConfig(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const lines = error.issues.map(({ path: [name], message }) =>
      environment[name] ? `${name}: ${message}` : `${name} is not set`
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
    logLevel: data.LOG_LEVEL,
  };
}
