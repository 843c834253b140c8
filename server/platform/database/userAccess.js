/** Resolves to the user `actor` with their current access, or to undefined when they have been removed. */
export async function reloadUserAccess(executor, actor) {
    const access = await executor.queryRow({
        name: 'readUserAccess',
        text: 'SELECT role, is_owner AS "isOwner", group_ids AS "groupIds" FROM users WHERE id = $1',
        values: [actor.userId],
    });

    return access && {...actor, ...access};
}
