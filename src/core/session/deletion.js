/** Returns `deleteOnServer(subject, {password})`, where `subject` is "user" or "account". The phone then forgets the user. */
export function createDeletion({api, session}) {
    return async function deleteOnServer(subject, request) {
        // The server closes the event socket, so the session can end before the response arrives.
        const {userId} = session.state.getValue();

        await (subject === 'account' ? api.deleteAccount(request) : api.deleteOwnUser(request));
        await session.forgetUser(userId, subject);
    };
}
