import {z} from 'zod';
import {idSchema, localeSchema, recordSchema, textSchema} from './fields.js';

/** The NotificationPrefs field that controls each alert type. */
export const PREFERENCE_BY_ALERT_TYPE = Object.freeze({
    screen_offline: 'offline',
    playback_failed: 'offline',
    player_update: 'playerUpdate',
    storage_low: 'storageLow',
});

const alertTypeSchema = z.enum(Object.keys(PREFERENCE_BY_ALERT_TYPE));

export const alertSchema = recordSchema.extend({
    type: alertTypeSchema,
    // After the screen is unpaired, screenId is null and screenName stays.
    screenId: z.string().nullable(),
    screenName: z.string().nullable(),
    // screen_offline only: when the player was last heard from before the outage.
    offlineSince: z.string().nullable(),
    // storage_low only.
    storagePercent: z.number().nullable(),
    message: z.string(),
    createdAt: z.string(),
    resolvedAt: z.string().nullable(),
    read: z.boolean(),
});

export const alertFilterSchema = z.object({groupId: idSchema.optional()});

export const alertChangesSchema = z.object({read: z.boolean()});

export const notificationPrefsSchema = z.object({offline: z.boolean(), playerUpdate: z.boolean(), storageLow: z.boolean()});

/** The body and the response of `PUT /push/devices/{installationId}`. */
export const pushDeviceSchema = z.object({
    platform: z.enum(['ios', 'android']),
    token: textSchema.min(1).max(512),
    locale: localeSchema.optional(),
});

/**
 * A notification, in the device's `locale` or else the user's. APNs carries `title` and `body` in `aps.alert` and the other fields beside `aps`.
 * `alertId` and `screenId` are null when it stands for several alerts.
 */
export const notificationSchema = z.object({
    id: z.string(),
    type: alertTypeSchema,
    title: z.string(),
    body: z.string(),
    alertId: z.string().nullable(),
    screenId: z.string().nullable(),
});

/**
 * The response of `GET /push/devices/{installationId}/notifications?after=&announcedUntil=`: an Android device's notifications, oldest first.
 * `after` is the id of the last one that the device displayed. Alerts created up to the instant `announcedUntil` are left out.
 */
export const pendingNotificationsSchema = z.object({items: z.array(notificationSchema)});
