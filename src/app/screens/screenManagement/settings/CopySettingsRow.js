import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {useCallback, useMemo, useState} from 'react';
import {EmptyState, ListRow, OptionPicker, Row, RowGroup} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {GroupFilterChip} from 'app/screens/groups/GroupFilterChip';
import {useHasGroups} from 'app/screens/groups/groupHooks';
import {useDerivedValue, useRecordGetter, useRecordsGetter} from 'app/store';
import {pickSettings} from 'core/screens/screenChanges';
import {formatRotation} from '../screenText';
import {ScreenThumbnail} from '../ScreenThumbnail';

function SourceScreenPicker({screens, onClose}) {
    const {t} = useTranslation();
    const hasGroups = useHasGroups();
    const [groupId, setGroupId] = useState();
    const options = useMemo(
        () =>
            screens
                .filter(({groupIds}) => !groupId || groupIds.includes(groupId))
                .map((screen) => ({value: screen.id, label: screen.name, screen})),
        [screens, groupId],
    );

    const getRowProps = ({screen}) => ({
        leading: <ScreenThumbnail screen={screen} size="small" />,
        description: `${formatRotation(screen.rotation)} · ${t([`screenSettings.resizeModes.${screen.resizeMode}`, 'common.unknownValue'])}`,
    });

    return (
        <OptionPicker
            title={t('screenSettings.copy.title')}
            subtitle={t('screenSettings.copy.hint')}
            searchPlaceholder={t('screens.list.search')}
            options={options}
            getRowProps={getRowProps}
            shortcuts={
                hasGroups && (
                    <Row>
                        <GroupFilterChip groupId={groupId} onChange={setGroupId} />
                    </Row>
                )
            }
            emptyState={<EmptyState icon={faTv} title={t('groups.noMembers')} />}
            onClose={onClose}
        />
    );
}

/** Puts another screen's settings into `draft`. Renders nothing in an account with one screen. */
export function CopySettingsRow({draft, excludedScreenId}) {
    const {t} = useTranslation();
    const {showOverlay, showToast} = useOverlays();
    const getRecord = useRecordGetter();
    const getRecords = useRecordsGetter();
    const hasSeveralScreens = useDerivedValue(
        'screens',
        useCallback((screens) => screens.length > 1, []),
    );

    async function copySettings() {
        const screens = getRecords('screens').records.filter(({id}) => id !== excludedScreenId);
        const sourceId = await showOverlay(SourceScreenPicker, {screens});
        const source = getRecord('screens', sourceId);

        if (source) {
            Object.entries(pickSettings(source)).forEach(([field, value]) => draft.getFieldProps(field).onChange(value));
            showToast({message: t('screenSettings.copy.done', {name: source.name})});
        }
    }

    return (
        hasSeveralScreens && (
            <RowGroup>
                <ListRow isWrite label={t('screenSettings.copy.title')} onPress={copySettings} testID="copy-settings" />
            </RowGroup>
        )
    );
}
