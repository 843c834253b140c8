import {z} from 'zod';
import {RESIZE_MODES, ROTATIONS, ZERO_INSETS} from './geometry.js';
import {timeZoneSchema} from './schemas/fields.js';
import {insetsSchema} from './schemas/geometry.js';
import {scheduleSchema} from './schemas/schedule.js';

/**
 * @typedef {object} ScreenSetting
 * @property {z.ZodType} schema
 * @property {z.ZodType} [requestSchema] Replaces `schema` in a write.
 * @property {*} defaultValue The value of every screen on which it was never set, so a change of it changes existing screens.
 * @property {boolean} isSentToPlayers The setting is in the player's config, and a change of it raises the configVersion.
 */

/** @type {Object<string, ScreenSetting>} */
export const SCREEN_SETTINGS = Object.freeze({
    rotation: {schema: z.literal(ROTATIONS), defaultValue: 0, isSentToPlayers: true},
    resizeMode: {schema: z.enum(RESIZE_MODES), defaultValue: 'fit', isSentToPlayers: true},
    background: {schema: z.enum(['black', 'auto']), defaultValue: 'black', isSentToPlayers: true},
    insets: {schema: insetsSchema, defaultValue: ZERO_INSETS, isSentToPlayers: true},
    transition: {schema: z.enum(['cut', 'fade']), defaultValue: 'cut', isSentToPlayers: true},
    syncEnabled: {schema: z.boolean(), defaultValue: false, isSentToPlayers: true},
    soundEnabled: {schema: z.boolean(), defaultValue: false, isSentToPlayers: true},
    uhdVideoEnabled: {schema: z.boolean(), defaultValue: false, isSentToPlayers: true},
    timeZone: {schema: z.string(), requestSchema: timeZoneSchema, defaultValue: 'UTC', isSentToPlayers: true},
    // A change raises the configVersion only while closedBehavior is `black`.
    operatingHours: {schema: scheduleSchema.nullable(), defaultValue: null, isSentToPlayers: true},
    closedBehavior: {schema: z.enum(['play', 'black']), defaultValue: 'play', isSentToPlayers: true},
});

export const PLAYER_SETTING_NAMES = Object.keys(SCREEN_SETTINGS).filter((name) => SCREEN_SETTINGS[name].isSentToPlayers);

/** Returns an object that has `getValue(setting, name)` under each of `names`. */
export function mapScreenSettings(getValue, names = Object.keys(SCREEN_SETTINGS)) {
    return Object.fromEntries(names.map((name) => [name, getValue(SCREEN_SETTINGS[name], name)]));
}

export const DEFAULT_SCREEN_SETTINGS = Object.freeze(mapScreenSettings(({defaultValue}) => defaultValue));
