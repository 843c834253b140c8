import {formatNames, useTranslation} from 'app/i18n';
import {useOverlays} from 'app/hooks';
import {describeBlockedScreens} from 'app/screens/screenManagement/screenText';
import {useScreenUpdates} from 'app/screens/screenManagement/useScreenUpdates';
import {useRecordGetter} from 'app/store';
import {describeHiddenPlaylists} from './groupText';
import {useMembershipEditor} from './MembershipSheet';

const MAX_NAME_COUNT = 3;

/** Returns `changeGroups(screenIds)`, which asks for the screens' groups and saves them. It resolves to true once they are saved. */
export function useScreenGroups() {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const getRecord = useRecordGetter();
    const editMembership = useMembershipEditor();
    const [saveChanges] = useScreenUpdates();
    const listRecords = (name, ids = []) => ids.flatMap((id) => getRecord(name, id) ?? []);

    function reportResult({addGroupIds, removeGroupIds}, {changedScreens, undoAction}) {
        const [addedNames, removedNames] = [addGroupIds, removeGroupIds].map((ids) =>
            formatNames(t, listRecords('groups', ids), MAX_NAME_COUNT),
        );
        const sentences = [
            addedNames && t('groups.membership.added', {names: addedNames}),
            removedNames && t('groups.membership.removed', {names: removedNames}),
            addedNames && describeHiddenPlaylists(t, changedScreens, getRecord),
            ...describeBlockedScreens(
                t,
                changedScreens.filter(({configVersion, appliedConfigVersion}) => configVersion > appliedConfigVersion),
            ),
        ];

        showToast({message: sentences.filter(Boolean).join('\n'), action: undoAction});
    }

    return async function changeGroups(screenIds) {
        const screens = listRecords('screens', screenIds);
        const changes = await editMembership({
            screens,
            subtitle: screens.length === 1 ? screens[0].name : t('common.screenCount', {count: screens.length}),
            confirmLabel: t('common.save'),
            isWrite: true,
        });
        // The server refuses the whole request for a screen that was unpaired while the sheet was open.
        const pairedIds = listRecords('screens', screenIds).map(({id}) => id);

        return Boolean(changes) && saveChanges(pairedIds, changes, (result) => reportResult(changes, result));
    };
}
