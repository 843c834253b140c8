import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {faCalendarXmark} from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {LIMITS} from '@vitrina/contract';
import {useCallback} from 'react';
import {useMoveActions, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useRecordGetter} from 'app/store';
import {createDraftItem, insertItem, moveItem, setItemSchedule} from 'core/playlists/draftItems';
import {ItemDateSheet} from './ItemDateSheet';

function listItemActions(t, itemCount) {
    const isFull = itemCount >= LIMITS.playlistItems;

    return [
        {value: 'startDate', icon: faCalendarCheck, label: t('schedule.item.startDate')},
        {value: 'endDate', icon: faCalendarXmark, label: t('schedule.item.endDate')},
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

/** Returns `openItemMenu(itemKey)`, which reorders without a drag, sets dates, duplicates and removes. */
export function useItemMenu(editor) {
    const {t} = useTranslation();
    const {showActionSheet, showOverlay, showToast} = useOverlays();
    const {listMoveActions, resolveTargetIndex} = useMoveActions();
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

            async function editDate(fieldName) {
                const schedule = await showOverlay(ItemDateSheet, {fieldName, itemName: name, schedule: item.schedule});

                if (schedule !== undefined) {
                    editor.applyEdits({items: setItemSchedule(items, itemKey, schedule)}, initialDraft);
                }
            }

            const handlers = {
                startDate: () => editDate('startDate'),
                endDate: () => editDate('endDate'),
                duplicate: () => editor.applyEdits({items: insertItem(items, createDraftItem(item), itemIndex + 1)}, initialDraft),
                remove() {
                    const restoreItem = editor.removeItem(itemKey);

                    showToast({message: t('playlists.item.removed', {name}), action: {label: t('common.undo'), onPress: restoreItem}});
                },
            };

            const choice = await showActionSheet({
                title: name,
                subtitle: t('playlists.item.position', {position: itemIndex + 1, total}),
                actions: [...listMoveActions({index: itemIndex, count: total}), ...listItemActions(t, total)],
            });
            const targetIndex = await resolveTargetIndex(choice, {index: itemIndex, count: total});

            if (targetIndex !== undefined) {
                editor.updateItems((current) => moveItem(current, itemKey, targetIndex));
            }

            await handlers[choice]?.();
        },
        [editor, getRecord, listMoveActions, resolveTargetIndex, showActionSheet, showOverlay, showToast, t],
    );
}
