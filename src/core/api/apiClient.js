import {getTolerantSchema} from 'core/api/tolerantSchema';
import {
    ACTIVITY_ID_HEADER,
    activityEntrySchema,
    activityUsersSchema,
    accountUserSchema,
    bulkRestartResponseSchema,
    COLLECTION_SCHEMAS,
    createdInvitationSchema,
    createPageSchema,
    dashboardSchema,
    formatKnownDigests,
    invitationSchema,
    KNOWN_DIGESTS_HEADER,
    mediaItemSchema,
    notificationPrefsSchema,
    pendingNotificationsSchema,
    pushDeviceSchema,
    reportSummarySchema,
    revertResultSchema,
    resetLinkSchema,
    screenSchema,
    serverInfoSchema,
    sessionSchema,
    signPreviewSchema,
    stopOverridesResponseSchema,
    TUS_HEADERS,
    uploadStateSchema,
    uptimeReportSchema,
    userDeletionSchema,
    userSchema,
    userSessionSchema,
} from '@vitrina/contract';
import {encode as encodeBase64} from 'js-base64';
import {ApiError} from 'core/api/ApiError';

const PAGE_SCHEMAS = Object.fromEntries(Object.entries(COLLECTION_SCHEMAS).map(([name, schema]) => [name, createPageSchema(schema)]));
const USER_PAGE_SCHEMA = createPageSchema(accountUserSchema);
const INVITATION_PAGE_SCHEMA = createPageSchema(invitationSchema);
const SESSION_PAGE_SCHEMA = createPageSchema(userSessionSchema);
const ACTIVITY_PAGE_SCHEMA = createPageSchema(activityEntrySchema);

function parseResponse({status, body}, schema, path) {
    const {success, data, error} = getTolerantSchema(schema).safeParse(body);

    if (!success) {
        const [issue] = error.issues;
        const message = `Response of ${path} is invalid at "${issue.path.join('.')}": ${issue.message}`;

        throw new ApiError({code: 'invalid_response', status, message});
    }

    return data;
}

function parsePage(response, schema, {path, cursor, knownDigests}) {
    const page = parseResponse(response, schema, path);
    const skippedCount = response.body.items.length - page.items.length;
    const hasUnchangedRecords = page.changedDigests && knownDigests.some(([bucketKey]) => !(bucketKey in page.changedDigests));

    // An empty first page would be shown as an account without records.
    if (!cursor && !hasUnchangedRecords && skippedCount > 0 && page.items.length === 0) {
        const message = `None of the ${skippedCount} records of ${path} is valid`;

        throw new ApiError({code: 'invalid_response', status: response.status, message});
    }

    if (skippedCount === 0 || !page.changedDigests) {
        return page;
    }

    // With the digests, a later version of the app would never receive the skipped records.
    return {...page, changedDigests: Object.fromEntries(Object.keys(page.changedDigests).map((bucketKey) => [bucketKey, null]))};
}

/**
 * The operator API. Each function resolves to the validated response and rejects with an ApiError. `name` is a key of COLLECTION_SCHEMAS.
 *
 * @param {HttpClient} httpClient
 */
export function createApiClient({sendRequest}) {
    async function callApi(method, path, {schema, idempotencyKey, activityId, ...options} = {}) {
        const headers = {'Idempotency-Key': idempotencyKey, [ACTIVITY_ID_HEADER]: activityId};
        const response = await sendRequest({method, path, headers, ...options});

        return schema && parseResponse(response, schema, path);
    }

    return {
        getServerInfo: () => callApi('GET', '/server-info', {isAnonymous: true, schema: serverInfoSchema}),
        requestPasswordReset: (body) => callApi('POST', '/auth/request-password-reset', {body, isAnonymous: true}),
        signUp: (body) => callApi('POST', '/auth/signup', {body, isAnonymous: true}),
        signIn: (body) => callApi('POST', '/auth/login', {body, isAnonymous: true, schema: sessionSchema}),
        refreshSession: (refreshToken, idempotencyKey) =>
            callApi('POST', '/auth/refresh', {body: {refreshToken}, idempotencyKey, isAnonymous: true, schema: sessionSchema}),
        revokeSession: ({accessToken, refreshToken}) =>
            callApi('POST', '/auth/logout', {body: {refreshToken}, headers: {Authorization: `Bearer ${accessToken}`}, isAnonymous: true}),
        getUserDeletion: (userId) => callApi('GET', `/auth/deletions/${userId}`, {isAnonymous: true, schema: userDeletionSchema}),

        getUser: () => callApi('GET', '/me', {schema: userSchema}),
        updateUser: (body) => callApi('PATCH', '/me', {body, schema: userSchema}),
        changePassword: (body) => callApi('POST', '/me/password', {body}),
        changeEmail: (body) => callApi('POST', '/me/email', {body, schema: userSchema}),
        cancelEmailChange: () => callApi('DELETE', '/me/pending-email', {schema: userSchema}),
        resendEmailConfirmation: () => callApi('POST', '/me/email-confirmation'),
        deleteOwnUser: (body) => callApi('POST', '/me/delete', {body}),
        deleteAccount: (body) => callApi('POST', '/account/delete', {body}),
        listSessions: () => callApi('GET', '/me/sessions', {schema: SESSION_PAGE_SCHEMA}),
        revokeUserSession: (id) => callApi('DELETE', `/me/sessions/${id}`),
        getNotificationPrefs: () => callApi('GET', '/me/notification-prefs', {schema: notificationPrefsSchema}),
        saveNotificationPrefs: (body) => callApi('PUT', '/me/notification-prefs', {body, schema: notificationPrefsSchema}),
        registerPushDevice: (installationId, body) => callApi('PUT', `/push/devices/${installationId}`, {body, schema: pushDeviceSchema}),
        listPendingNotifications: (installationId, after, announcedUntil) =>
            callApi('GET', `/push/devices/${installationId}/notifications`, {
                query: {after, announcedUntil},
                schema: pendingNotificationsSchema,
            }),

        listUsers: (cursor) => callApi('GET', '/users', {query: {cursor}, schema: USER_PAGE_SCHEMA}),
        updateUserAccess: (id, body) => callApi('PATCH', `/users/${id}`, {body, schema: accountUserSchema}),
        deleteUser: (id) => callApi('DELETE', `/users/${id}`),
        createResetLink: (id) => callApi('POST', `/users/${id}/password-reset-link`, {schema: resetLinkSchema}),
        listInvitations: () => callApi('GET', '/invitations', {schema: INVITATION_PAGE_SCHEMA}),
        createInvitation: (body, idempotencyKey) =>
            callApi('POST', '/invitations', {body, idempotencyKey, schema: createdInvitationSchema}),
        deleteInvitation: (id) => callApi('DELETE', `/invitations/${id}`),

        /** Resolves to `{items, nextCursor, changedDigests}`, without the buckets that match the `[bucketKey, digest]` pairs. */
        async listRecords(name, {knownDigests = [], ...query}) {
            const path = `/${name}`;
            const headers = {[KNOWN_DIGESTS_HEADER]: formatKnownDigests(knownDigests)};
            const response = await sendRequest({method: 'GET', path, query, headers});

            return parsePage(response, PAGE_SCHEMAS[name], {path, cursor: query.cursor, knownDigests});
        },
        getRecord: (name, id) => callApi('GET', `/${name}/${id}`, {schema: COLLECTION_SCHEMAS[name]}),
        createRecord: (name, body, idempotencyKey, activityId) =>
            callApi('POST', `/${name}`, {body, idempotencyKey, activityId, schema: COLLECTION_SCHEMAS[name]}),
        updateRecord: (name, id, body, activityId) =>
            callApi('PATCH', `/${name}/${id}`, {body, activityId, schema: COLLECTION_SCHEMAS[name]}),
        deleteRecord: (name, id, activityId) => callApi('DELETE', `/${name}/${id}`, {activityId}),

        pairScreen: (body, idempotencyKey) => callApi('POST', '/screens/pair', {body, idempotencyKey, schema: screenSchema}),
        updateScreens: (screenIds, changes, activityId) =>
            callApi('PATCH', '/screens', {body: {screenIds, changes}, activityId, schema: PAGE_SCHEMAS.screens}),
        moveMedia: (mediaIds, folderId, activityId) =>
            callApi('POST', '/media/move', {body: {mediaIds, folderId}, activityId, schema: PAGE_SCHEMAS.media}),
        deleteMedia: (mediaIds, confirmedPlaylistIds, confirmedSignIds, activityId) =>
            callApi('POST', '/media/delete', {body: {mediaIds, confirmedPlaylistIds, confirmedSignIds}, activityId}),
        /** Creates a resumable upload, or resolves to the current state of the one with `idempotencyKey`. */
        createUpload({sizeBytes, metadata}, idempotencyKey) {
            const pairs = Object.entries(metadata).map(([name, value]) => `${name} ${encodeBase64(value)}`);
            const headers = {
                ...TUS_HEADERS,
                'Idempotency-Key': idempotencyKey,
                'Upload-Length': String(sizeBytes),
                'Upload-Metadata': pairs.join(','),
            };

            return callApi('POST', '/uploads', {headers, schema: uploadStateSchema});
        },
        deleteUpload: (idempotencyKey) => callApi('DELETE', `/media/uploads/${idempotencyKey}`),
        /** A repeat without a file changes nothing, and succeeds only if the server has accepted `idempotencyKey`. */
        confirmReplacement: (id, idempotencyKey) =>
            callApi('PUT', `/media/${id}/file`, {body: {}, idempotencyKey, schema: mediaItemSchema}),
        /** Resolves once the player has confirmed the command. */
        sendScreenCommand: (id, commandName, idempotencyKey) =>
            callApi('POST', `/screens/${id}/${commandName}`, {query: {confirm: true}, body: {}, idempotencyKey}),
        calibrateScreen: (id, insets) => callApi('POST', `/screens/${id}/calibrate`, {query: {confirm: true}, body: {insets}}),
        restartScreens: (screenIds, idempotencyKey) =>
            callApi('POST', '/screens/restart', {
                query: {confirm: true},
                body: {screenIds},
                idempotencyKey,
                schema: bulkRestartResponseSchema,
            }),
        stopOverrides: (contentOverrides, activityId) =>
            callApi('POST', '/screens/stop-overrides', {body: {contentOverrides}, activityId, schema: stopOverridesResponseSchema}),
        rotateMedia: (id, degrees, idempotencyKey) =>
            callApi('POST', `/media/${id}/rotate`, {body: {degrees}, idempotencyKey, activityId: idempotencyKey, schema: mediaItemSchema}),
        editMedia: (id, changes, activityId) =>
            callApi('PATCH', `/media/${id}/edits`, {body: changes, activityId, schema: mediaItemSchema}),
        requestFrameStrip: (id) => callApi('POST', `/media/${id}/frame-strip`, {body: {}, schema: mediaItemSchema}),
        retryMedia: (id) => callApi('POST', `/media/${id}/retry`, {body: {}, schema: mediaItemSchema}),
        previewSign: (body) => callApi('POST', '/signs/preview', {body, isReadOnly: true, schema: signPreviewSchema}),
        markAllAlertsRead: () => callApi('POST', '/alerts/read-all', {body: {}}),

        listActivity: (query) => callApi('GET', '/activity', {query, schema: ACTIVITY_PAGE_SCHEMA}),
        listActivityUsers: () => callApi('GET', '/activity/users', {schema: activityUsersSchema}),
        revertActivity: (id, idempotencyKey) =>
            callApi('POST', `/activity/${id}/revert`, {query: {names: true}, body: {}, idempotencyKey, schema: revertResultSchema}),
        getDashboard: () => callApi('GET', '/dashboard', {schema: dashboardSchema}),
        getReportSummary: (query) => callApi('GET', '/reports/summary', {query, schema: reportSummarySchema}),
        getUptimeReport: (query) => callApi('GET', '/reports/uptime', {query, schema: uptimeReportSchema}),
        getReportFile: async (fileName, query) =>
            (await sendRequest({method: 'GET', path: `/reports/${fileName}`, query, responseType: 'text'})).body,
    };
}
