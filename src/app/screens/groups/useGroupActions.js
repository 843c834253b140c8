import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {v4 as createUuid} from 'uuid';
import {useOverlays, useWriteAction} from 'app/hooks';
import {formatNames, useTranslation} from 'app/i18n';
import {useActions, useRecordsGetter} from 'app/store';
import {listMembers} from 'core/groups/membership';
import {findRecordByName} from 'core/primitives/names';

const MAX_NAME_COUNT = 3;

/** Returns `promptNewGroup()`, which resolves to the new group, to the existing one of that name, or to undefined. */
export function useNewGroupPrompt() {
    const {t} = useTranslation();
    const {prompt} = useOverlays();
    const {createGroup} = useActions();
    const getRecords = useRecordsGetter();
    const findGroup = (name) => findRecordByName(getRecords('groups').records, name);

    return async function promptNewGroup() {
        const idempotencyKey = createUuid();
        let group;

        await prompt({
            title: t('groups.new.title'),
            message: t('groups.new.message'),
            confirmLabel: t('common.create'),
            getWarning: (name) => findGroup(name) && t('groups.new.existing'),
            onSubmit: async (name) => {
                group = findGroup(name) ?? (await createGroup({name}, idempotencyKey));
            },
        });

        return group;
    };
}

/** Returns `openGroupMenu(group)`, which offers Rename and Delete. */
export function useGroupMenu() {
    const {t} = useTranslation();
    const {confirm, prompt, showActionSheet, showToast} = useOverlays();
    const {deleteGroup, updateGroup} = useActions();
    const getRecords = useRecordsGetter();

    function renameGroup({id, name}) {
        return prompt({
            title: t('groups.rename.title'),
            initialValue: name,
            getWarning: (text) => findRecordByName(getRecords('groups').records, text, id) && t('groups.rename.duplicate'),
            onSubmit: (newName) => updateGroup(id, {name: newName}),
        });
    }

    const [confirmAndDelete] = useWriteAction(
        async ({id, name}) => {
            const memberCount = listMembers(getRecords('screens').records, [id]).length;
            const playlists = getRecords('playlists').records.filter(({groupIds}) => groupIds.includes(id));
            const sentences = [
                memberCount > 0 ? t('groups.delete.members', {count: memberCount}) : t('groups.delete.noMembers'),
                memberCount > 0 && playlists.length > 0 && t('groups.delete.playlists', {names: formatNames(t, playlists, MAX_NAME_COUNT)}),
                memberCount > 0 && t('groups.delete.limitedUsers'),
            ];
            const isConfirmed = await confirm({
                title: t('groups.delete.title', {name}),
                message: sentences.filter(Boolean).join('\n\n'),
                confirmLabel: t('common.delete'),
                destructive: true,
                isWrite: true,
            });

            if (isConfirmed) {
                await deleteGroup(id);
                showToast({message: t('groups.delete.done', {name})});
            }
        },
        {allowsOverlap: true},
    );

    return async function openGroupMenu(group) {
        const choice = await showActionSheet({
            title: group.name,
            actions: [
                {value: 'rename', label: t('common.rename'), icon: faPen, isWrite: true},
                {value: 'delete', label: t('common.delete'), icon: faTrashCan, destructive: true, isWrite: true},
            ],
        });

        await {rename: renameGroup, delete: confirmAndDelete}[choice]?.(group);
    };
}
