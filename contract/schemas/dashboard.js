import {z} from 'zod';
import {alertSchema} from './alerts.js';
import {contentOverrideSchema, screenSchema} from './screens.js';

export const DASHBOARD_SCREEN_COUNT = 8;
export const DASHBOARD_ALERT_COUNT = 5;

const runningOverrideSchema = z.object({
    name: z.string(),
    thumbnailUrl: z.string().nullable(),
    usages: z.array(z.object({contentOverride: contentOverrideSchema, timeZone: z.string(), screenCount: z.number()})),
});

/** Holds everything on the Dashboard, so that its launch time does not depend on the size of the account. */
export const dashboardSchema = z.object({
    screensTotal: z.number(),
    screensOnline: z.number(),
    screensOffline: z.number(),
    // The online screens whose playback is `failing`. The default is for a dashboard that a 1.0 app cached.
    screensFailing: z.number().default(0),
    // The first DASHBOARD_SCREEN_COUNT screens: failing, other online and the remaining ones, each by name.
    screens: z.array(screenSchema),
    // The default is for a dashboard that a 1.0 app cached.
    overrides: z.array(runningOverrideSchema).default([]),
    assignedScreenCount: z.number(),
    mediaCount: z.number(),
    playsLast24h: z.number(),
    // 24 values, oldest first, whose sum is playsLast24h.
    playsPerHour: z.array(z.number()),
    storageUsedBytes: z.number(),
    storageQuotaBytes: z.number(),
    unreadAlertCount: z.number(),
    // Open outages and playback failures first, and otherwise newest first.
    latestAlerts: z.array(alertSchema),
});
