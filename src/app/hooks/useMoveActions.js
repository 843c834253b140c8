import {faAnglesDown} from '@fortawesome/free-solid-svg-icons/faAnglesDown';
import {faAnglesUp} from '@fortawesome/free-solid-svg-icons/faAnglesUp';
import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faListOl} from '@fortawesome/free-solid-svg-icons/faListOl';
import {z} from 'zod';
import {useTranslation} from 'app/i18n';
import {useOverlays} from './useOverlays';

const MIN_COUNT_FOR_POSITION = 8;

/** The ActionSheet actions that move the entry at `index` of a list of `count`. */
export function useMoveActions() {
    const {t} = useTranslation();
    const {prompt} = useOverlays();

    function listMoveActions({index, count}) {
        return [
            index > 1 && {value: 'moveToStart', icon: faAnglesUp, label: t('playlists.item.moveToStart')},
            index > 0 && {value: 'moveUp', icon: faArrowUp, label: t('playlists.item.moveUp')},
            index < count - 1 && {value: 'moveDown', icon: faArrowDown, label: t('playlists.item.moveDown')},
            index < count - 2 && {value: 'moveToEnd', icon: faAnglesDown, label: t('playlists.item.moveToEnd')},
            count >= MIN_COUNT_FOR_POSITION && {value: 'moveToPosition', icon: faListOl, label: t('playlists.item.moveToPosition')},
        ].filter(Boolean);
    }

    /** Resolves to undefined when `choice` is not a move, or its prompt is dismissed. */
    async function resolveTargetIndex(choice, {index, count}) {
        if (choice !== 'moveToPosition') {
            return {moveToStart: 0, moveUp: index - 1, moveDown: index + 1, moveToEnd: count - 1}[choice];
        }

        const position = await prompt({
            title: t('playlists.item.moveToPosition'),
            label: t('playlists.item.positionLabel'),
            initialValue: String(index + 1),
            schema: z.coerce.number().int().min(1).max(count),
            invalidMessage: t('playlists.item.positionInvalid', {total: count}),
            confirmLabel: t('common.done'),
            inputProps: {inputMode: 'numeric'},
        });

        return position ? position - 1 : undefined;
    }

    return {listMoveActions, resolveTargetIndex};
}
