import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useMoveActions, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {insertItem, moveItem} from 'core/playlists/draftItems';

/** Returns `openRowMenu(rowIndex)`, which marks a row sold out, moves it or removes it. */
export function useRowMenu({draft, updateDraft}) {
    const {t} = useTranslation();
    const {showActionSheet, showToast} = useOverlays();
    const {listMoveActions, resolveTargetIndex} = useMoveActions();

    return async (rowIndex) => {
        const row = draft.rows[rowIndex];
        const position = {index: rowIndex, count: draft.rows.length};
        const choice = await showActionSheet({
            title: row.label.trim() || t('signs.rows.name', {position: rowIndex + 1}),
            actions: [
                {
                    value: 'soldOut',
                    icon: row.isSoldOut ? faRotateLeft : faBan,
                    label: row.isSoldOut ? t('signs.rows.markAvailable') : t('signs.rows.markSoldOut'),
                },
                ...listMoveActions(position),
                {value: 'remove', icon: faTrashCan, label: t('signs.rows.remove'), destructive: true},
            ],
            testID: 'sign-row-menu',
        });
        const targetIndex = await resolveTargetIndex(choice, position);

        if (targetIndex !== undefined) {
            updateDraft(({rows}) => ({rows: moveItem(rows, row.key, targetIndex)}));
        } else if (choice === 'soldOut') {
            updateDraft(({rows, soldOutLabel}) => ({
                rows: rows.map((other) => (other.key === row.key ? {...other, isSoldOut: !row.isSoldOut} : other)),
                soldOutLabel: rows.some((other) => other.isSoldOut) ? soldOutLabel : soldOutLabel || t('signs.rows.soldOut'),
            }));
        } else if (choice === 'remove') {
            const restoreRow = () => updateDraft(({rows}) => ({rows: insertItem(rows, row, rowIndex)}));

            updateDraft(({rows}) => ({rows: rows.filter((other) => other.key !== row.key)}));
            showToast({message: t('signs.rows.removed'), action: {label: t('common.undo'), onPress: restoreRow}});
        }
    };
}
