import {PLAYER_COMMAND_NAMES} from '../protocol.js';
import {z} from 'zod';
import {ROTATIONS} from '../geometry.js';
import {LIMITS} from '../limits.js';
import {MS_PER_DAY} from '../timeUnits.js';
import {idSchema, instantSchema, localeSchema, textSchema} from './fields.js';
import {mediaSourceSchema} from './media.js';
import {playbackSchema, playerDeviceSchema} from './playback.js';
import {scheduleSchema} from './schedule.js';
import {calibrationRequestSchema, screenConfigSchema} from './screens.js';

const MAX_PLAY_DURATION_MS = MS_PER_DAY;

const resolutionSchema = z
    .string()
    .overwrite((resolution) => resolution.replace(/\s/g, '').replace(/[X×]/, 'x'))
    .regex(/^[1-9]\d{0,4}x[1-9]\d{0,4}$/, 'must be WIDTHxHEIGHT, such as 1920x1080');

const playerInfoSchema = z.object({playerVersion: textSchema.min(1).max(64), resolution: resolutionSchema});
const markerIdSchema = z.string().regex(/^[\w-]{1,36}$/);
const issuedTokenSchema = z.string().regex(/^[\w-]{43}$/, 'must be a token from an earlier registration');

/** With `playerToken`, the code is for that token instead of a new one. */
export const playerRegistrationRequestSchema = playerInfoSchema.extend({playerToken: issuedTokenSchema.optional()});
export const playerRegistrationSchema = z.object({playerToken: z.string(), pairingCode: z.string(), expiresAt: z.string()});

const playSchema = z.object({
    mediaId: idSchema,
    startedAt: instantSchema,
    durationMs: z.number().min(0).max(MAX_PLAY_DURATION_MS),
    // True for a further part of a play that was reported while in progress. It adds its duration and no play.
    isContinuation: z.boolean().optional(),
    // That of the config item. Without it, the play belongs to the file that was current at `startedAt`.
    fileRevision: z.int32().min(0).optional(),
});

export const playBatchSchema = z.object({
    batchId: textSchema.min(1).max(128),
    plays: z.array(playSchema).max(LIMITS.playsPerBatch),
});
export const finalPlayBatchSchema = playBatchSchema.extend({playerToken: issuedTokenSchema});

/** The messages that a player sends on `/player/socket`. */
export const playerMessageSchema = z.discriminatedUnion('type', [
    playerInfoSchema.extend({
        type: z.literal('hello'),
        playerToken: z.string().max(512),
        confirmsCommands: z.boolean().optional(),
        acceptsConfigUpdates: z.boolean().optional(),
        // The `digest` of the player's stored config, or "" to request one.
        configDigest: z.string().max(64).optional(),
    }),
    playBatchSchema.extend({type: z.literal('plays')}),
    z.object({type: z.literal('commandConfirmed'), commandId: idSchema}),
    z.object({type: z.literal('heartbeat')}),
    // Sent after the first config of each connection, once the random markerId is in the player's storage. uptimeMs is the page's age.
    z.object({type: z.literal('storageMarked'), markerId: markerIdSchema, uptimeMs: z.int().min(0)}),
    z.object({type: z.literal('markerChecked'), markerId: markerIdSchema, isFound: z.boolean()}),
    z.object({type: z.literal('configApplied'), configVersion: z.int32().min(0)}),
    // Sent after the first config of each connection, and whenever a value changes.
    z.object({
        type: z.literal('status'),
        resolution: resolutionSchema,
        soundBlocked: z.boolean(),
        offlineCapable: z.boolean(),
        playback: playbackSchema.optional(),
        device: playerDeviceSchema.optional(),
    }),
]);

const renditionSchema = z.object({
    url: z.string(),
    width: z.number(),
    height: z.number(),
    rotation: z.literal(ROTATIONS),
    sizeBytes: z.number(),
    // Documents only, from 1.
    page: z.number().optional(),
});

const playerItemSchema = mediaSourceSchema.extend({
    mediaId: z.string(),
    durationSec: z.number(),
    schedule: scheduleSchema.optional(),
    // Pictures and videos: every ready rendition, including the one of `url`.
    renditions: z.array(renditionSchema).optional(),
    // Identifies the item's file. Absent, which means 0, until the file is replaced.
    fileRevision: z.number().optional(),
    // Videos only. `frameUrl` is an upright picture of the first frame.
    thumbnailUrl: z.string().nullish(),
    frameUrl: z.string().nullish(),
});

const configMessageSchema = screenConfigSchema.extend({
    type: z.literal('config'),
    serverTime: z.string(),
    // The locale of the user who paired the screen.
    locale: localeSchema,
    playlists: z.array(z.object({id: z.string(), schedule: scheduleSchema.nullable(), items: z.array(playerItemSchema)})),
    // The item of `contentOverride.mediaId`. The playlist of `contentOverride.playlistId` is in `playlists`.
    overrideItem: playerItemSchema.nullable(),
    // The items of `contentOverride.mediaIds`, and absent without it.
    overrideItems: z.array(playerItemSchema).optional(),
    // Only for a clone, which shows this pairing code over the content, reports nothing and runs no command.
    cloneCode: z.string().optional(),
    // Only in the first config of a connection whose hello has `configDigest`.
    digest: z.string().optional(),
});

/** The messages that the server sends on `/player/socket`. */
export const playerServerMessageSchema = z.discriminatedUnion('type', [
    // Sent after the hello of a paired player, at pairing, and on each change. It lists only ready media.
    configMessageSchema,
    // Can replace a later config when the hello has `acceptsConfigUpdates`. It has no field of one screen, so many players get the same
    // bytes: `name` and `cloneCode` stay, and `configVersion` rises by `versionStep`.
    configMessageSchema
        .omit({name: true, cloneCode: true, configVersion: true, digest: true})
        .extend({type: z.literal('configUpdate'), versionStep: z.number()}),
    // Replaces the first config of a connection when that has the hello's `configDigest`.
    z.object({type: z.literal('configUnchanged'), serverTime: z.string()}),
    // The batch of a `plays` message is stored.
    z.object({type: z.literal('playsAck'), batchId: z.string()}),
    // The reply to each heartbeat, also before pairing.
    z.object({type: z.literal('heartbeatAck'), serverTime: z.string()}),
    // It has a commandId when its sender waits for `commandConfirmed`.
    z.object({
        type: z.literal('command'),
        name: z.enum(PLAYER_COMMAND_NAMES),
        commandId: z.string().optional(),
        ...calibrationRequestSchema.shape,
    }),
    // Asks whether the marker of another connection with the same token is in the player's storage. The reply is `markerChecked`.
    z.object({type: z.literal('checkMarker'), markerId: z.string()}),
    // Precedes the end of the connection. A clone gets the playerToken to use from now on.
    z.object({type: z.literal('reconnect'), playerToken: z.string().optional()}),
    // The token was revoked: the screen was unpaired, its player was replaced, or its account was deleted.
    z.object({type: z.literal('unpaired')}),
    // The database has no record of the token: it is empty or older than the pairing, or an unused registration was purged.
    z.object({type: z.literal('unknownToken')}),
]);
