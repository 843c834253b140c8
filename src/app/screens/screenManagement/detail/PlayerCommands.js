import {faCircleArrowUp} from '@fortawesome/free-solid-svg-icons/faCircleArrowUp';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faPowerOff} from '@fortawesome/free-solid-svg-icons/faPowerOff';
import {IDENTIFY_DURATION_MS} from '@vitrina/contract';
import {Button, Notice, Row, Text} from 'app/components';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useActions} from 'app/store';

/** Identify and Restart, with the reason when they are disabled and the note that a restart updates an outdated player. */
export function PlayerCommands({screen: {id, name, status, updateAvailable}, applyState}) {
    const {t} = useTranslation();
    const {formatDuration} = useFormatters();
    const {confirm, showToast} = useOverlays();
    const {identifyScreen, stopIdentifyingScreen, restartScreen} = useActions();
    const isOnline = status === 'online';
    const [stopIdentifying] = useWriteAction(() => stopIdentifyingScreen(id));

    const [identifyPlayer, isIdentifying] = useWriteAction(async () => {
        await identifyScreen(id);
        showToast({
            message: t('screens.identify.done', {duration: formatDuration(IDENTIFY_DURATION_MS / 1000)}),
            action: {label: t('screens.identify.stop'), onPress: stopIdentifying, isWrite: true},
        });
    });

    const [restartPlayer, isRestarting] = useWriteAction(async () => {
        await restartScreen(id);
        showToast({message: t('screens.restart.done', {name})});
    });

    async function confirmRestart() {
        const title = t('screens.restart.question', {name});

        if (
            await confirm({
                title,
                message: t('screens.restart.message'),
                confirmLabel: t('screens.restart.confirm'),
                isWrite: true,
            })
        ) {
            await restartPlayer();
        }
    }

    const buttonProps = {fill: true, isWrite: true, variant: 'outline', disabled: !isOnline};

    return (
        <>
            <Row wrap align="stretch">
                <Button
                    {...buttonProps}
                    icon={faEye}
                    label={t('screens.identify.title')}
                    onPress={identifyPlayer}
                    busy={isIdentifying}
                    testID="screen-identify"
                />
                <Button
                    {...buttonProps}
                    icon={faPowerOff}
                    label={t('screens.restart.title')}
                    onPress={confirmRestart}
                    busy={isRestarting}
                    permission="screens.restart"
                    testID="screen-restart"
                />
            </Row>
            {!isOnline && (
                <Text variant="caption" color="textSecondary" align="center">
                    {t('screens.detail.commandsUnavailable')}
                </Text>
            )}
            {updateAvailable && applyState !== 'restartRequired' && (
                <Notice
                    icon={faCircleArrowUp}
                    title={t('screens.player.updateAvailable')}
                    message={t('screens.player.updateMessage')}
                    testID="player-update"
                />
            )}
        </>
    );
}
