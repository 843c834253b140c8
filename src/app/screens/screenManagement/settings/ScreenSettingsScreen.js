import {StyleSheet} from 'react-native';
import {Button, Deferred, DenialNotice, Grid, ListRow, Page, RowGroup, SectionHeader, Stack, Text} from 'app/components';
import {useIsPermitted, useOverlays, useWriteAction} from 'app/hooks';
import {useIsDisabled} from 'app/hooks/useIsDisabled';
import {useTranslation} from 'app/i18n';
import {useActions, useRecordGetter} from 'app/store';
import {SPACING, useIsWideLayout} from 'app/theme';
import {useScreenUpdates} from '../useScreenUpdates';
import {ConflictNotice} from './ConflictNotice';
import {CopySettingsRow} from './CopySettingsRow';
import {DisplaySettings} from './DisplaySettings';
import {InsetsRow} from './insets/InsetsRow';
import {OperatingHoursRow} from './OperatingHoursRow';
import {PlaybackRow} from './PlaybackRow';
import {NameRow, TimeZoneRow} from './SettingRows';
import {SettingSwitch} from './SettingSwitch';

function PlayerRows({screen: {id, name}, onReplacePlayer, onUnpaired}) {
    const {t} = useTranslation();
    const {confirm, showToast} = useOverlays();
    const {deleteScreen} = useActions();
    const getRecord = useRecordGetter();

    const [unpairScreen] = useWriteAction(async () => {
        const {status, isConnected} = getRecord('screens', id);
        const isConfirmed = await confirm({
            title: t('screenPairing.unpair.question', {name}),
            message: status === 'online' && isConnected ? t('screenPairing.unpair.message') : t('screenPairing.unpair.offlineMessage'),
            confirmLabel: t('screenPairing.unpair.confirm'),
            destructive: true,
            isWrite: true,
        });

        if (isConfirmed) {
            await deleteScreen(id);
            onUnpaired();
            showToast({message: t('screenPairing.unpair.done', {name})});
        }
    });

    return (
        <RowGroup>
            <ListRow
                isWrite
                label={t('screenPairing.replace.title')}
                description={t('screenPairing.replace.hint')}
                onPress={onReplacePlayer}
                testID="replace-player"
            />
            <ListRow
                strong
                isWrite
                color="error"
                label={t('screenPairing.unpair.title')}
                chevron="none"
                onPress={unpairScreen}
                testID="unpair-screen"
            />
        </RowGroup>
    );
}

/** @param {{screen: Screen, draft: object}} props `draft` is the result of `useSettingsDraft(screen)`. */
export function ScreenSettingsScreen({screen, draft, onSaved, onReplacePlayer, onUnpaired, onBack}) {
    const {t} = useTranslation();
    const isWideLayout = useIsWideLayout();
    const [saveChanges, isSaving] = useScreenUpdates();
    const canSave = useIsPermitted('screens.updateSettings');
    const isSaveDisabled = useIsDisabled({isWrite: true});
    const {values, getFieldProps, editField, discardEdit, saveDraft} = draft;

    async function saveSettings() {
        if (await saveDraft((changes) => saveChanges([screen.id], changes, t('screenSettings.settings.saved')))) {
            onSaved();
        }
    }

    const footer = (
        <Stack gap="sm" style={isWideLayout && styles.secondColumn}>
            <ConflictNotice draft={draft} />
            {!isSaveDisabled && screen.status === 'offline' && (
                <Text variant="caption" color="warningText" align="center">
                    {t('screenSettings.apply.queuedNote')}
                </Text>
            )}
            <Button isWrite label={t('common.save')} onPress={saveSettings} busy={isSaving} testID="screen-settings-save" />
        </Stack>
    );

    const generalSettings = (
        <>
            <RowGroup>
                <NameRow screenId={screen.id} {...getFieldProps('name')} />
                <TimeZoneRow {...getFieldProps('timeZone')} />
                <OperatingHoursRow draft={draft} />
                <PlaybackRow draft={draft} screen={values} screenIds={[screen.id]} />
            </RowGroup>
            <Text variant="caption" color="textSecondary">
                {t('screenSettings.settings.operatingHoursHint')}
            </Text>
        </>
    );

    return (
        <Page
            wide={isWideLayout}
            wideFooter={isWideLayout}
            title={t('screenSettings.settings.title')}
            onBack={onBack}
            footer={canSave ? footer : <DenialNotice permission="screens.updateSettings" />}
            testID="screen-settings">
            <Grid columnCount={isWideLayout ? 2 : 1} gap="lg">
                <DisplaySettings screen={values} onEdit={editField} onDiscardEdit={discardEdit} />
                <Stack>
                    <RowGroup>
                        <SettingSwitch field="background" {...getFieldProps('background')} />
                        <InsetsRow draft={draft} screen={values} screenId={screen.id} />
                    </RowGroup>
                    {isWideLayout ? generalSettings : <Deferred>{generalSettings}</Deferred>}
                    <Deferred>
                        <CopySettingsRow draft={draft} excludedScreenId={screen.id} />
                        <SectionHeader title={t('screens.player.title')} />
                        <PlayerRows screen={screen} onReplacePlayer={onReplacePlayer} onUnpaired={onUnpaired} />
                    </Deferred>
                </Stack>
            </Grid>
        </Page>
    );
}

const styles = StyleSheet.create({secondColumn: {width: '50%', alignSelf: 'flex-end', paddingLeft: SPACING.lg / 2}});
