import {faAnglesDown} from '@fortawesome/free-solid-svg-icons/faAnglesDown';
import {faAnglesUp} from '@fortawesome/free-solid-svg-icons/faAnglesUp';
import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faListOl} from '@fortawesome/free-solid-svg-icons/faListOl';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {LIMITS} from '@vitrina/contract';
import {useCallback} from 'react';
import {z} from 'zod';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useRecordGetter} from 'app/store';
import {createDraftItem, insertItem, moveItem} from 'core/playlists/draftItems';

const MIN_ITEM_COUNT_FOR_POSITION = 8;

function listItemActions(t, itemIndex, itemCount) {
    const followingCount = itemCount - 1 - itemIndex;
    const isFull = itemCount >= LIMITS.playlistItems;

    return [
        itemIndex > 1 && {value: 'moveToStart', icon: faAnglesUp, label: t('playlists.item.moveToStart')},
        itemIndex > 0 && {value: 'moveUp', icon: faArrowUp, label: t('playlists.item.moveUp')},
        followingCount > 0 && {value: 'moveDown', icon: faArrowDown, label: t('playlists.item.moveDown')},
        followingCount > 1 && {value: 'moveToEnd', icon: faAnglesDown, label: t('playlists.item.moveToEnd')},
        itemCount >= MIN_ITEM_COUNT_FOR_POSITION && {value: 'moveToPosition', icon: faListOl, label: t('playlists.item.moveToPosition')},
        {
            value: 'duplicate',
            icon: faClone,
            label: t('playlists.actions.duplicate'),
            disabled: isFull,
            description: isFull && t('errors.limits.playlistItems', {limit: LIMITS.playlistItems}),
        },
        {value: 'remove', icon: faTrashCan, label: t('playlists.item.remove'), destructive: true},
    ].filter(Boolean);
}

/** Returns `openItemMenu(itemKey)`, which reorders without a drag, duplicates and removes. */
export function useItemMenu(editor) {
    const {t} = useTranslation();
    const {prompt, showActionSheet, showToast} = useOverlays();
    const getRecord = useRecordGetter();

    return useCallback(
        async (itemKey) => {
            const initialDraft = editor.getDraft();
            const {items} = initialDraft;
            const total = items.length;
            const itemIndex = items.findIndex(({key}) => key === itemKey);
            const item = items[itemIndex];

            // The row of an item that was removed elsewhere stays until the next batch of events.
            if (!item) {
                return;
            }

            const name = getRecord('media', item.mediaId)?.name ?? '';
            const moveToIndex = (targetIndex) => editor.updateItems((current) => moveItem(current, itemKey, targetIndex));

            const handlers = {
                moveToStart: () => moveToIndex(0),
                moveUp: () => moveToIndex(itemIndex - 1),
                moveDown: () => moveToIndex(itemIndex + 1),
                moveToEnd: () => moveToIndex(total - 1),
                async moveToPosition() {
                    const position = await prompt({
                        title: t('playlists.item.moveToPosition'),
                        label: t('playlists.item.positionLabel'),
                        initialValue: String(itemIndex + 1),
                        schema: z.coerce.number().int().min(1).max(total),
                        invalidMessage: t('playlists.item.positionInvalid', {total}),
                        confirmLabel: t('common.done'),
                        inputProps: {inputMode: 'numeric'},
                    });

                    if (position) {
                        moveToIndex(position - 1);
                    }
                },
                duplicate: () => editor.applyEdits({items: insertItem(items, createDraftItem(item), itemIndex + 1)}, initialDraft),
                remove() {
                    const restoreItem = editor.removeItem(itemKey);

                    showToast({message: t('playlists.item.removed', {name}), action: {label: t('common.undo'), onPress: restoreItem}});
                },
            };

            const choice = await showActionSheet({
                title: name,
                subtitle: t('playlists.item.position', {position: itemIndex + 1, total}),
                actions: listItemActions(t, itemIndex, total),
            });

            await handlers[choice]?.();
        },
        [editor, getRecord, prompt, showActionSheet, showToast, t],
    );
}
