/** A player that has just been paired accepts every command but a restart. */
export function canReceiveCommand({status}, commandName) {
    return status === 'online' || (status === 'pending' && commandName !== 'restart');
}
