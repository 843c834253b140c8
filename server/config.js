import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {MS_PER_HOUR} from '@vitrina/contract';
import dotenv from 'dotenv';
import {z} from 'zod';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const webUrlSchema = z.url({protocol: /^https?$/, error: 'must be an http or https URL'});
const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])], {
    error: 'must list IP addresses or CIDR ranges, such as 127.0.0.1,10.0.0.0/8',
});

const environmentSchema = z.object({
    DATABASE_URL: z.string({error: 'is required, for example postgres://user:password@127.0.0.1:5432/vitrina'}),
    DATABASE_TIMEOUT_MS: z.coerce.number().int().min(1_000).max(MS_PER_HOUR).default(10_000),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: webUrlSchema.optional(),
    MEDIA_DIRECTORY: z.string().default('data/media'),
    S3_BUCKET: z
        .string()
        .regex(/^[\w.-]+$/, 'must be the name of a bucket, such as vitrina-media')
        .optional(),
    S3_ENDPOINT: webUrlSchema.optional(),
    S3_TIMEOUT_MS: z.coerce.number().int().min(1_000).max(MS_PER_HOUR).default(10_000),
    AWS_REGION: z.string().default('us-east-1'),
    AWS_ACCESS_KEY_ID: z.string().optional(),
    AWS_SECRET_ACCESS_KEY: z.string().optional(),
    AWS_SESSION_TOKEN: z.string().optional(),
    TRUSTED_PROXIES: listSchema.pipe(z.array(proxyAddressSchema)).default(['loopback']),
    SIGNUP_ENABLED: z.stringbool().default(false),
    SUPPORT_URL: z.url({protocol: /^(https?|mailto)$/, error: 'must be an http, https or mailto URL'}).optional(),
    PRIVACY_URL: webUrlSchema.optional(),
    JOBS_ENABLED: z.stringbool().default(true),
    SMTP_URL: z
        .url({protocol: /^smtps?$/, error: 'must be an smtp or smtps URL, such as smtps://user:password@mail.example.com'})
        .optional(),
    MAIL_FROM: z.string().includes('@', {error: 'must be an address, such as Vitrina <signs@example.com>'}).optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    CHROMIUM_PATH: z.string().optional(),
    WEB_PAGE_ALLOWED_HOSTS: listSchema.default([]),
    WEB_PAGE_ALLOW_UNSANDBOXED: z.stringbool().default(false),
    APNS_KEY_PATH: z.string().optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_TOPIC: z.string().default('com.vitrina.app'),
    APNS_URL: z.url({protocol: /^https$/}).default('https://api.push.apple.com'),
});

/** Adds the variables of `.env` that the environment does not define. */
export function loadEnvironmentFile() {
    dotenv.config({path: path.join(ROOT_DIRECTORY, '.env'), quiet: true});
}

/** Validates the environment variables. An empty variable counts as unset. */
export function parseConfig(environment) {
    const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
    const {data: variables, error} = environmentSchema.safeParse(Object.fromEntries(entries));

    if (error) {
        throw new Error(error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`).join('\n'));
    }

    if (variables.APNS_KEY_PATH && !(variables.APNS_KEY_ID && variables.APNS_TEAM_ID)) {
        throw new Error('APNS_KEY_PATH requires APNS_KEY_ID and APNS_TEAM_ID');
    }

    if (variables.SMTP_URL && !variables.MAIL_FROM) {
        throw new Error('SMTP_URL requires MAIL_FROM');
    }

    if (variables.S3_ENDPOINT && !variables.S3_BUCKET) {
        throw new Error('S3_ENDPOINT requires S3_BUCKET');
    }

    // Some providers show such a URL. The files would be stored under a prefix, where no listing finds them.
    if (variables.S3_ENDPOINT && new URL(variables.S3_ENDPOINT).pathname.split('/').findLast(Boolean) === variables.S3_BUCKET) {
        throw new Error(`S3_ENDPOINT must not end with the name of S3_BUCKET (${variables.S3_BUCKET})`);
    }

    if (variables.S3_BUCKET && Boolean(variables.AWS_ACCESS_KEY_ID) !== Boolean(variables.AWS_SECRET_ACCESS_KEY)) {
        throw new Error('AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY must be set together');
    }

    return {
        databaseUrl: variables.DATABASE_URL,
        databaseTimeoutMs: variables.DATABASE_TIMEOUT_MS,
        host: variables.HOST,
        port: variables.PORT,
        publicUrl: variables.PUBLIC_URL?.replace(/\/+$/, ''),
        mediaDirectory: path.resolve(ROOT_DIRECTORY, variables.MEDIA_DIRECTORY),
        s3: variables.S3_BUCKET && {
            bucket: variables.S3_BUCKET,
            endpoint: variables.S3_ENDPOINT,
            timeoutMs: variables.S3_TIMEOUT_MS,
            region: variables.AWS_REGION,
            // Without these, the AWS SDK uses a profile or the machine's role.
            credentials: variables.AWS_ACCESS_KEY_ID && {
                accessKeyId: variables.AWS_ACCESS_KEY_ID,
                secretAccessKey: variables.AWS_SECRET_ACCESS_KEY,
                sessionToken: variables.AWS_SESSION_TOKEN,
            },
        },
        trustedProxies: variables.TRUSTED_PROXIES,
        isSignupEnabled: variables.SIGNUP_ENABLED,
        supportUrl: variables.SUPPORT_URL,
        privacyUrl: variables.PRIVACY_URL,
        areJobsEnabled: variables.JOBS_ENABLED,
        smtp: variables.SMTP_URL && {url: variables.SMTP_URL, from: variables.MAIL_FROM},
        logLevel: variables.LOG_LEVEL,
        chromiumPath: variables.CHROMIUM_PATH,
        webPageAllowedHosts: variables.WEB_PAGE_ALLOWED_HOSTS,
        isUnsandboxedRenderingAllowed: variables.WEB_PAGE_ALLOW_UNSANDBOXED,
        apns: variables.APNS_KEY_PATH && {
            keyPath: variables.APNS_KEY_PATH,
            keyId: variables.APNS_KEY_ID,
            teamId: variables.APNS_TEAM_ID,
            topic: variables.APNS_TOPIC,
            url: variables.APNS_URL,
        },
    };
}
