import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, RowGroup, SectionHeader, SegmentedControl, Sheet, Stack} from 'app/components';
import {useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useDerivedValue, useRecordsById} from 'app/store';
import {SPACING} from 'app/theme';
import {getCommonSettings} from 'core/screens/screenChanges';
import {ConflictNotice} from '../settings/ConflictNotice';
import {CopySettingsRow} from '../settings/CopySettingsRow';
import {DisplayPreview} from '../settings/DisplayPreview';
import {ResizeModeTiles, RotationTiles} from '../settings/DisplayTiles';
import {InsetsRow} from '../settings/insets/InsetsRow';
import {OperatingHoursRow} from '../settings/OperatingHoursRow';
import {PLAYBACK_FIELDS, PlaybackRow} from '../settings/PlaybackRow';
import {TimeZoneRow} from '../settings/SettingRows';
import {SettingSwitch} from '../settings/SettingSwitch';
import {useScreenPreview} from '../settings/useScreenPreview';
import {useSettingsDraft} from '../settings/useSettingsDraft';
import {BulkPlaylists} from './BulkPlaylists';

/** Returns the `addPlaylistIds` and `removePlaylistIds` of `playlistEdits`, without empty lists and deleted playlists. */
function usePlaylistChanges(playlistEdits) {
    const changes = {};

    for (const {id} of useRecordsById('playlists', Object.keys(playlistEdits))) {
        changes[playlistEdits[id]] = [id, ...(changes[playlistEdits[id]] ?? [])];
    }

    return changes;
}

/**
 * Edits several screens at once. A setting on which they differ starts with no choice.
 *
 * @param {{screenIds: string[], getScreens: () => Screen[], onSave: (changes: object) => Promise<boolean>}} props
 */
export function BulkSettingsSheet({screenIds, getScreens, onSave, onClose}) {
    const {t} = useTranslation();
    const {count, commonSettings} = useDerivedValue(
        'screens',
        useCallback(() => ({count: getScreens().length, commonSettings: getCommonSettings(getScreens())}), [getScreens]),
    );
    const draft = useSettingsDraft(commonSettings);
    const [initialScreens] = useState(getScreens);
    const previewScreen = {...initialScreens[0], ...draft.values};
    const screenPreview = useScreenPreview(previewScreen);
    const hasMixedPanels =
        draft.values.rotation === undefined || initialScreens.some(({resolution}) => resolution !== previewScreen.resolution);
    const [playlistEdits, setPlaylistEdits] = useState({});
    const playlistChanges = usePlaylistChanges(playlistEdits);
    const isDirty = draft.isDirty || Object.keys(playlistChanges).length > 0;
    const {getFieldProps} = draft;
    const [saveSettings, isSaving] = useWriteAction(async () => (await draft.saveDraft(onSave, playlistChanges)) && onClose());
    const getResetAction = (...fields) =>
        fields.some((field) => field in draft.changes) && {
            label: t('screens.bulk.leaveAsIs'),
            onPress: () => fields.forEach((field) => draft.discardEdit(field)),
            testID: `bulk-reset-${fields[0]}`,
        };
    const renderResetButton = (...fields) =>
        getResetAction(...fields) && <Button variant="link" {...getResetAction(...fields)} style={styles.resetButton} />;
    const soundOptions = [
        {value: false, label: t('screens.bulk.soundOff')},
        {value: true, label: t('screens.bulk.soundOn')},
    ];

    return (
        <Sheet
            title={t('screens.bulk.settingsTitle', {count})}
            subtitle={t('screens.bulk.settingsHint')}
            isDirty={isDirty}
            testID="bulk-settings"
            footer={
                <>
                    <ConflictNotice draft={draft} />
                    <Button
                        isWrite
                        label={t('common.save')}
                        onPress={saveSettings}
                        disabled={!isDirty}
                        busy={isSaving}
                        testID="bulk-settings-save"
                    />
                </>
            }>
            <Stack>
                <DisplayPreview isCompact {...screenPreview} />
                <SectionHeader title={t('screenSettings.fields.rotation')} action={getResetAction('rotation')} />
                <RotationTiles {...getFieldProps('rotation')} />
                <SectionHeader title={t('screenSettings.fields.resizeMode')} action={getResetAction('resizeMode')} />
                <ResizeModeTiles {...getFieldProps('resizeMode')} preview={screenPreview.preview} />
                <SectionHeader title={t('screenSettings.fields.sound')} action={getResetAction('soundEnabled')} />
                <SegmentedControl
                    {...getFieldProps('soundEnabled')}
                    isWrite
                    label={t('screenSettings.fields.sound')}
                    options={soundOptions}
                    testID="bulk-sound"
                />
            </Stack>
            <RowGroup>
                <>
                    <SettingSwitch field="background" {...getFieldProps('background')} />
                    {renderResetButton('background')}
                </>
                <>
                    <InsetsRow draft={draft} screen={previewScreen} hasMixedPanels={hasMixedPanels} />
                    {renderResetButton('insets')}
                </>
                <>
                    <TimeZoneRow {...getFieldProps('timeZone')} />
                    {renderResetButton('timeZone')}
                </>
                <>
                    <OperatingHoursRow draft={draft} />
                    {renderResetButton('operatingHours', 'closedBehavior')}
                </>
                <>
                    <PlaybackRow draft={draft} screen={previewScreen} screenIds={screenIds} />
                    {renderResetButton(...PLAYBACK_FIELDS)}
                </>
            </RowGroup>
            <CopySettingsRow draft={draft} />
            <BulkPlaylists screenIds={screenIds} getScreens={getScreens} edits={playlistEdits} onChange={setPlaylistEdits} />
        </Sheet>
    );
}

const styles = StyleSheet.create({resetButton: {alignSelf: 'flex-end', marginRight: SPACING.sm}});
