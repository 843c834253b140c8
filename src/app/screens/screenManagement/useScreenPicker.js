import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {useCallback, useMemo, useState} from 'react';
import {EmptyState, LoadFallback, MultiOptionPicker, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {GroupChips} from 'app/screens/groups/GroupChips';
import {useGroupOptions, useGroupSourceText, useHasGroups} from 'app/screens/groups/groupHooks';
import {useCollectionStatus, useRecord, useRecordGetter, useRecordIds} from 'app/store';
import {ScreenThumbnail} from './ScreenThumbnail';
import {useActiveContentText} from './useActiveContent';

function OptionThumbnail({screenId}) {
    return <ScreenThumbnail screen={useRecord('screens', screenId)} size="small" />;
}

function ContentCaption({screen, assignedGroupIds}) {
    const {t} = useTranslation();
    const contentText = useActiveContentText(screen);
    const sourceText = useGroupSourceText(screen.groupIds, assignedGroupIds);
    const text = sourceText ?? contentText;

    return (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {screen.status === 'offline' ? `${t('screens.status.offline')} · ${text}` : text}
        </Text>
    );
}

function OptionCaption({screenId, assignedGroupIds = []}) {
    const screen = useRecord('screens', screenId);

    return screen && <ContentCaption screen={screen} assignedGroupIds={assignedGroupIds} />;
}

function getRowProps({value}, assignedGroupIds) {
    return {
        leading: <OptionThumbnail screenId={value} />,
        children: <OptionCaption screenId={value} assignedGroupIds={assignedGroupIds} />,
    };
}

const listMemberIds = (groupOptions, groupIds) => groupOptions.flatMap(({value, memberIds}) => (groupIds.includes(value) ? memberIds : []));

/** A group is selected while all of its screens are checked, and a press checks or unchecks them. */
function MemberShortcuts({checkedIds, setCheckedIds}) {
    const options = useGroupOptions().filter(({memberIds}) => memberIds.length > 0);
    const selectedIds = options.filter(({memberIds}) => memberIds.every((id) => checkedIds.has(id))).map(({value}) => value);

    function selectGroups(groupIds) {
        const removedIds = new Set(
            listMemberIds(
                options,
                selectedIds.filter((id) => !groupIds.includes(id)),
            ),
        );
        const addedIds = listMemberIds(
            options,
            groupIds.filter((id) => !selectedIds.includes(id)),
        );

        setCheckedIds(new Set([...checkedIds].filter((id) => !removedIds.has(id)).concat(addedIds)));
    }

    return <GroupChips options={options} selectedIds={selectedIds} onChange={selectGroups} />;
}

export function ScreenPicker(pickerProps) {
    const {t} = useTranslation();
    const hasGroups = useHasGroups();
    const loadState = useCollectionStatus('screens');
    const screenIds = useRecordIds('screens');
    const getRecord = useRecordGetter();

    const options = useMemo(() => screenIds.map((id) => ({value: id, label: getRecord('screens', id).name})), [screenIds, getRecord]);

    const emptyState = loadState.hasData ? (
        <EmptyState icon={faTv} title={t('screens.list.empty.title')} message={t('screens.list.empty.message')} />
    ) : (
        <LoadFallback loadState={loadState} />
    );

    return (
        <MultiOptionPicker
            options={options}
            isLoading={!loadState.hasData}
            getRowProps={getRowProps}
            searchPlaceholder={t('screens.list.search')}
            emptyState={emptyState}
            renderShortcuts={(selection) => hasGroups && <MemberShortcuts {...selection} />}
            {...pickerProps}
        />
    );
}

/** Selects a group itself, so that its future members are included. */
function AssignmentPicker({selectedGroupIds = [], allowsEmpty = true, onClose, ...pickerProps}) {
    const {t} = useTranslation();
    const options = useGroupOptions();
    const [groupIds, setGroupIds] = useState(selectedGroupIds);

    const shortcuts = options.length > 0 && (
        <>
            <GroupChips options={options} selectedIds={groupIds} onChange={setGroupIds} />
            {groupIds.length > 0 && (
                <Text variant="caption" color="textSecondary">
                    {t('groups.assignHint')}
                </Text>
            )}
        </>
    );

    return (
        <ScreenPicker
            {...pickerProps}
            allowsEmpty={allowsEmpty || groupIds.length > 0}
            impliedValues={new Set(listMemberIds(options, groupIds))}
            getRowProps={(option) => getRowProps(option, groupIds)}
            renderShortcuts={() => shortcuts}
            onClose={(screenIds) => onClose({screenIds, groupIds})}
        />
    );
}

/**
 * Returns `pickAssignment(options)`, which takes MultiOptionPicker's props and `selectedGroupIds`. It resolves to `{screenIds, groupIds}`,
 * or to undefined when it is dismissed.
 */
export function useAssignmentPicker() {
    const {showOverlay} = useOverlays();

    return useCallback((options) => showOverlay(AssignmentPicker, options), [showOverlay]);
}
