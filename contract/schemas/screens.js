import {z} from 'zod';
import {LIMITS} from '../limits.js';
import {PAIRING_CODE_LENGTH} from '../protocol.js';
import {mapScreenSettings, PLAYER_SETTING_NAMES} from '../screenSettings.js';
import {createIdListSchema, describeIssue, idSchema, instantSchema, nameSchema, recordSchema} from './fields.js';
import {insetsSchema} from './geometry.js';
import {playbackSchema, screenDeviceSchema} from './playback.js';

const screenStatusSchema = z.enum(['online', 'offline', 'pending']);

export const pairingCodeSchema = z
    .string()
    .trim()
    .toUpperCase()
    .refine(
        (code) => code.length === PAIRING_CODE_LENGTH && /^[A-Z0-9]+$/.test(code),
        describeIssue('pairing_code_format', `must be ${PAIRING_CODE_LENGTH} characters from A-Z and 0-9`),
    );

export const contentOverrideSchema = z.object({
    mediaId: z.string().optional(),
    mediaIds: z.array(z.string()).optional(),
    playlistId: z.string().optional(),
    expiresAt: z.string().nullable(),
    mode: z.enum(['replace', 'append']).optional(),
    showWhenClosed: z.boolean().optional(),
});

const contentOverrideRequestSchema = contentOverrideSchema
    .extend({
        mediaId: idSchema.optional(),
        mediaIds: createIdListSchema(LIMITS.overrideMedia).min(1).optional(),
        playlistId: idSchema.optional(),
        expiresAt: instantSchema.nullable().default(null),
    })
    .refine(({mediaId, mediaIds, playlistId}) => [mediaId, mediaIds, playlistId].filter(Boolean).length === 1, {
        message: 'must have exactly one of mediaId, mediaIds and playlistId',
    });

/** The body of `POST /screens/stop-overrides`. */
export const stopOverridesRequestSchema = z.object({
    contentOverrides: z.array(contentOverrideRequestSchema).min(1).max(LIMITS.screensPerAccount),
});
export const stopOverridesResponseSchema = z.object({
    items: z.array(z.object({contentOverride: contentOverrideSchema, screenIds: z.array(z.string())})),
});

// The default applies to a record that was stored before the setting existed.
const createSettingSchema = ({schema, defaultValue}) => schema.default(defaultValue);

/** The fields that a Screen and the player's config message share. */
export const screenConfigSchema = z.object({
    name: z.string(),
    ...mapScreenSettings(createSettingSchema, PLAYER_SETTING_NAMES),
    playlistId: z.string().nullable(),
    additionalPlaylistIds: z.array(z.string()),
    contentOverride: contentOverrideSchema.nullable(),
    configVersion: z.number(),
});

export const screenSchema = recordSchema.extend({
    ...screenConfigSchema.shape,
    groupIds: z.array(z.string()).default([]),
    // Read-only: the playlists of its groups, the latest assigned first.
    groupPlaylistIds: z.array(z.string()).default([]),
    ...mapScreenSettings(createSettingSchema),
    status: screenStatusSchema,
    // The player has a live socket. The default is for records that a 1.0 app cached.
    isConnected: z.boolean().default(true),
    // A heartbeat changes lastSeenAt without raising the revision or sending an event.
    lastSeenAt: z.string(),
    playerVersion: z.string(),
    updateAvailable: z.boolean(),
    // The panel's own size, such as "1920x1080", whatever the rotation.
    resolution: z.string(),
    soundBlocked: z.boolean(),
    // Both are null until the player reports them.
    offlineCapable: z.boolean().nullable(),
    device: screenDeviceSchema.nullable().default(null),
    // Null until the player reports it, and while the screen is offline.
    playback: playbackSchema.nullable().default(null),
    // The pairing codes of the connected devices whose storage is a copy of the player's.
    cloneCodes: z.array(z.string()).default([]),
    screenshotUrl: z.string().nullable(),
    screenshotThumbnailUrl: z.string().nullable(),
    screenshotAt: z.string().nullable(),
    configChangedAt: z.string(),
    appliedConfigVersion: z.number(),
});

const settingChangesSchema = z.object(mapScreenSettings(({schema, requestSchema = schema}) => requestSchema)).partial();

export const screenChangesSchema = z
    .object({
        name: nameSchema,
        ...settingChangesSchema.shape,
        playlistId: idSchema.nullable(),
        additionalPlaylistIds: createIdListSchema(LIMITS.additionalPlaylists),
        addPlaylistIds: createIdListSchema(LIMITS.additionalPlaylists),
        removePlaylistIds: createIdListSchema(LIMITS.playlistsPerAccount),
        contentOverride: contentOverrideRequestSchema.nullable(),
        groupIds: createIdListSchema(LIMITS.groupsPerScreen),
        addGroupIds: createIdListSchema(LIMITS.groupsPerScreen),
        removeGroupIds: createIdListSchema(LIMITS.groupsPerAccount),
    })
    .partial();

/** The body of `POST /screens/{id}/calibrate`. With `insets`, the player previews them instead of drawing CALIBRATION_FRAMES. */
export const calibrationRequestSchema = z.object({insets: insetsSchema.optional()});

/** The body of `POST /screens/restart`. */
export const screenSelectionSchema = z.object({screenIds: createIdListSchema(LIMITS.screensPerAccount).min(1)});
export const bulkRestartResponseSchema = z.object({
    restartedScreenIds: z.array(z.string()),
    offlineScreenIds: z.array(z.string()),
    // Only with `confirm=true`.
    unconfirmedScreenIds: z.array(z.string()).optional(),
});

/** The body of `PATCH /screens`, whose response is one page with every updated screen. */
export const bulkScreenChangesSchema = screenSelectionSchema.extend({
    changes: screenChangesSchema.refine(({name}) => name === undefined, {message: 'cannot be set on several screens', path: ['name']}),
});

/** With `screenId`, the code's player replaces that screen's player and the other fields are ignored. */
export const pairingRequestSchema = z
    .object({
        code: pairingCodeSchema,
        name: nameSchema.optional(),
        playlistId: idSchema.nullish(),
        groupIds: createIdListSchema(LIMITS.groupsPerScreen).optional(),
        ...settingChangesSchema.shape,
        screenId: idSchema.optional(),
    })
    .refine(
        ({name, screenId}) => name !== undefined || screenId !== undefined,
        describeIssue('name_required', 'is required without screenId', ['name']),
    );
