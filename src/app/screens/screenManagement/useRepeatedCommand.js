import {useEffect, useState} from 'react';
import {Notice, Text} from 'app/components';
import {getErrorMessage, useTranslation} from 'app/i18n';
import {ignoreError} from 'core/primitives/tasks';

/**
 * Keeps a temporary picture on a TV while `isEnabled`, by repeating `startCommand` before the player's `timeoutMs` ends it. A new
 * `startCommand` is sent at once.
 *
 * @param {{startCommand: Function, stopCommand: Function, timeoutMs: number, isEnabled: boolean, enqueueTask: Function}} options
 *     `enqueueTask`, from `createTaskQueue`, keeps the commands in order.
 * @returns {{isConfirmed?: boolean, error?: Error, retryCommand: () => void}} The result of the latest command.
 */
export function useRepeatedCommand({startCommand, stopCommand, timeoutMs, isEnabled, enqueueTask}) {
    const [result, setResult] = useState({});
    const [retryCount, setRetryCount] = useState(0);

    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }

        let isCurrent = true;
        const sendCommand = () =>
            enqueueTask(() => isCurrent && startCommand()).then(
                () => isCurrent && setResult({isConfirmed: true}),
                (error) => isCurrent && setResult({error}),
            );
        const intervalId = setInterval(sendCommand, timeoutMs / 2);

        sendCommand();

        return () => {
            isCurrent = false;
            clearInterval(intervalId);
        };
    }, [isEnabled, startCommand, timeoutMs, enqueueTask, retryCount]);

    // After an error the player's own timeout applies.
    useEffect(() => (isEnabled ? () => enqueueTask(stopCommand).catch(ignoreError) : undefined), [isEnabled, stopCommand, enqueueTask]);

    function retryCommand() {
        setResult({});
        setRetryCount((count) => count + 1);
    }

    return {...result, retryCommand};
}

/** Shows `instructions` once the TV has confirmed `command`, the result of `useRepeatedCommand`. */
export function CommandInstructions({command: {isConfirmed, error, retryCommand}, instructions, retryTestID}) {
    const {t} = useTranslation();

    return error ? (
        <Notice
            tone="error"
            message={getErrorMessage(t, error)}
            action={error.code !== 'forbidden' && {label: t('common.retry'), onPress: retryCommand, testID: retryTestID}}
        />
    ) : (
        <Text color="textSecondary">{isConfirmed ? instructions : t('screenSettings.orientation.waiting')}</Text>
    );
}
