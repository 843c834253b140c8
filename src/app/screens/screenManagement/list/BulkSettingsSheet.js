import {Button, Field, RowGroup, SegmentedControl, Sheet} from 'app/components';
import {useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {createPreview} from 'core/screens/previewGeometry';
import {AdditionalPlaylists} from '../settings/AdditionalPlaylists';
import {ResizeModeTiles, RotationTiles} from '../settings/DisplayTiles';
import {OperatingHoursRow, TimeZoneRow} from '../settings/SettingRows';
import {useSettingsDraft} from '../settings/useSettingsDraft';

const SAMPLE_PREVIEW = createPreview(null, {panelSize: {width: 16, height: 9}, rotation: 0});

/**
 * Edits several screens at once. A setting on which they differ starts with no choice.
 *
 * @param {{count: number, commonSettings: object, onSave: (changes: object) => Promise<boolean>}} props
 */
export function BulkSettingsSheet({count, commonSettings, onSave, onClose}) {
    const {t} = useTranslation();
    const {values, isDirty, editField, saveDraft} = useSettingsDraft(commonSettings);
    const getFieldProps = (field) => ({value: values[field], onChange: (value) => editField(field, value)});
    const [saveSettings, isSaving] = useWriteAction(async () => (await saveDraft(onSave)) && onClose());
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
                <Button
                    isWrite
                    label={t('common.save')}
                    onPress={saveSettings}
                    disabled={!isDirty}
                    busy={isSaving}
                    testID="bulk-settings-save"
                />
            }>
            <Field label={t('screens.fields.rotation')}>
                <RotationTiles {...getFieldProps('rotation')} />
            </Field>
            <Field label={t('screens.fields.resizeMode')}>
                <ResizeModeTiles {...getFieldProps('resizeMode')} preview={SAMPLE_PREVIEW} />
            </Field>
            <Field label={t('screens.fields.sound')}>
                <SegmentedControl
                    {...getFieldProps('soundEnabled')}
                    isWrite
                    label={t('screens.fields.sound')}
                    options={soundOptions}
                    testID="bulk-sound"
                />
            </Field>
            <RowGroup>
                <TimeZoneRow {...getFieldProps('timeZone')} />
                <OperatingHoursRow {...getFieldProps('operatingHours')} />
            </RowGroup>
            <AdditionalPlaylists {...getFieldProps('additionalPlaylistIds')} mainPlaylistId={values.playlistId} />
        </Sheet>
    );
}
