/**
 * Returns `deleteOnServer(subject, {password})`, where `subject` is "user" or "account". After the server's confirmation it erases what
 * the phone holds of the user, also the upload queue, which a sign-out keeps.
 */
export function createDeletion({api, session, uploadQueue}) {
    return async function deleteOnServer(subject, request) {
        // The server closes the event socket, so the session can end before the response arrives.
        const {userId} = session.state.getValue();
        const uploads = [...uploadQueue.userUploads.getValue(), ...uploadQueue.cancelledUploads.getValue()];

        await (subject === 'account' ? api.deleteAccount(request) : api.deleteOwnUser(request));
        await Promise.all([uploadQueue.removeUploads(uploads), session.forgetUser(userId, subject)]);
    };
}
