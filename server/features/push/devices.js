import {ApiError, createNotFoundError} from '../../platform/http/apiError.js';

const MAX_DEVICES_PER_SESSION = 10;

/**
 * Replaces any registration of the installation by another session, and of the token by another installation, as after a reinstall.
 * Their undelivered notifications are deleted with them.
 */
export async function registerDevice(transaction, {sessionId, installationId, platform, token, locale}) {
    const values = [sessionId, installationId, platform, token];

    if (!(await transaction.queryRow('SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE', [sessionId]))) {
        throw new ApiError('unauthorized', 'The session of accessToken was revoked');
    }

    await transaction.query(
        `DELETE FROM push_devices
         WHERE (installation_id = $2 AND session_id <> $1) OR (installation_id <> $2 AND platform = $3 AND token = $4) OR id = ANY(ARRAY(
             SELECT id FROM push_devices WHERE session_id = $1 AND installation_id <> $2 ORDER BY id DESC OFFSET ${MAX_DEVICES_PER_SESSION - 1}
         ))`,
        values,
    );
    await transaction.query(
        `INSERT INTO push_devices (session_id, installation_id, platform, token, locale) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (installation_id) DO UPDATE SET session_id = $1, platform = $3, token = $4, locale = $5`,
        [...values, locale],
    );
}

/** Resolves to the id of the user's device, or throws `not_found`. */
export async function requireDeviceId(executor, {userId, installationId}) {
    const device = await executor.queryRow(
        'SELECT push_devices.id FROM push_devices JOIN sessions ON sessions.id = session_id WHERE installation_id = $1 AND user_id = $2',
        [installationId, userId],
    );

    if (!device) {
        throw createNotFoundError('installationId', installationId);
    }

    return device.id;
}

export async function deleteDevice(executor, deviceId) {
    await executor.query('DELETE FROM push_devices WHERE id = $1', [deviceId]);
}

export async function deleteApnsToken(executor, token) {
    await executor.query("DELETE FROM push_devices WHERE platform = 'ios' AND token = $1", [token]);
}
