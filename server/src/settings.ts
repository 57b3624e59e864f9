import { resolve } from 'node:path';
import { z } from 'zod';

const onOff = z.stringbool({ truthy: ['on'], falsy: ['off'], error: 'must be on or off' });
const PORT_MESSAGE = 'must be a number from 0 to 65535';
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .optional(),
  PUBLIC_URL: webAddress
    .refine((address) => URL.parse(address)?.pathname === '/', 'must be an address with no path')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().optional(),
  SENTRY_DSN: webAddress.optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .refine(
      (addresses) => addresses.every((address) => proxyAddress.safeParse(address).success),
      "must list the proxy's addresses or ranges, or be loopback",
    )
    .optional(),
  NEW_ORGANISATIONS: onOff.optional(),
  RATE_LIMITS: onOff.default(true),
  STORAGE_LIMIT_GB: z.coerce.number('must be a number').positive('must be above 0').default(50),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  sentryDsn?: string;
  trustedProxies?: string[];
  /** As the operator set it. `isOpenToAnyone` says what unset means. */
  newOrganisations?: boolean;
  rateLimits: boolean;
  /** For each organisation's files. */
  storageLimitBytes: number;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) throw new Error(`${String(error.issues[0]?.path[0])} ${error.issues[0]?.message}`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    sentryDsn: data.SENTRY_DSN,
    trustedProxies: data.TRUST_PROXY,
    newOrganisations: data.NEW_ORGANISATIONS,
    rateLimits: data.RATE_LIMITS,
    storageLimitBytes: data.STORAGE_LIMIT_GB * 1024 ** 3,
  };
}

/** Whether only this machine can reach the server. */
export function isLoopbackOnly(settings: Settings): boolean {
  return !settings.publicUrl && /^(localhost|127\.[\d.]+|::1)$/.test(settings.host);
}

/** Whether a stranger may create an organisation, and have a sign-in code mailed. */
export function isOpenToAnyone(settings: Settings): boolean {
  return settings.newOrganisations ?? (isLoopbackOnly(settings) && !settings.trustedProxies);
}
