import {useCallback, useState} from 'react';
import {Button, ListRow, Notice, RowGroup, Sheet} from 'app/components';
import {useNow, useOverlays} from 'app/hooks';
import {formatNames, useFormatters, useTranslation} from 'app/i18n';
import {useDerivedValue, useRecordGetter} from 'app/store';
import {compareLoops} from 'core/screens/loopComparison';
import {pickChangedFields} from 'core/screens/screenChanges';
import {DisplayPreview} from './DisplayPreview';
import {SettingSwitch} from './SettingSwitch';
import {useScreenPreview} from './useScreenPreview';

export const PLAYBACK_FIELDS = ['transition', 'syncEnabled', 'uhdVideoEnabled'];

const MAX_NAMED_SCREEN_COUNT = 3;

/** Returns the result of `compareLoops`, or null unless `isEnabled`. */
function useLoopComparison(screenIds, isEnabled) {
    const getRecord = useRecordGetter();
    const instant = useNow();

    return useDerivedValue(
        ['screens', 'playlists', 'media'],
        useCallback(
            (screens) => (isEnabled ? compareLoops({screens, screenIds, getRecord, instant}) : null),
            [isEnabled, screenIds, getRecord, instant],
        ),
    );
}

function LoopNotice({comparison: {loopSec, matchingLoops, differingLoops, hasMismatch}}) {
    const {t} = useTranslation();
    const {formatDuration} = useFormatters();
    const namedLoops = hasMismatch
        ? differingLoops.map((loop) => ({name: `${loop.name} (${formatDuration(loop.loopSec)})`}))
        : matchingLoops;
    const values = {duration: formatDuration(loopSec), names: formatNames(t, namedLoops, MAX_NAMED_SCREEN_COUNT)};

    if (hasMismatch) {
        return <Notice tone="warning" message={t('screenSettings.playback.mismatch', values)} testID="loop-mismatch" />;
    }

    return <Notice message={values.names ? t('screenSettings.playback.match', values) : t('screenSettings.playback.noOtherScreen')} />;
}

/** Closes with the changed fields. */
function PlaybackSheet({screen, screenIds, initialValues, onClose}) {
    const {t} = useTranslation();
    const [changes, setChanges] = useState({});
    const values = {...initialValues, ...changes};
    const screenPreview = useScreenPreview({...screen, ...changes});
    const comparison = useLoopComparison(screenIds, values.syncEnabled);

    function editField(field, value) {
        setChanges(pickChangedFields(initialValues, {...changes, [field]: value}));

        if (field === 'transition') {
            screenPreview.onStep(1);
        }
    }

    return (
        <Sheet
            title={t('screenSettings.playback.title')}
            isDirty={Object.keys(changes).length > 0}
            footer={<Button label={t('common.done')} onPress={() => onClose(changes)} testID="playback-done" />}
            testID="playback-sheet">
            <DisplayPreview isCompact {...screenPreview} />
            <RowGroup>
                {PLAYBACK_FIELDS.map((field) => (
                    <SettingSwitch
                        key={field}
                        field={field}
                        description={t(`screenSettings.playback.hints.${field}`)}
                        value={values[field]}
                        onChange={(value) => editField(field, value)}
                    />
                ))}
            </RowGroup>
            {comparison && <LoopNotice comparison={comparison} />}
        </Sheet>
    );
}

/** @param {{draft: object, screen: Screen, screenIds: string[]}} props `screen` is the one to preview, with its unsaved settings. */
export function PlaybackRow({draft: {values, getFieldProps}, screen, screenIds}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();
    const comparison = useLoopComparison(screenIds, values.syncEnabled);
    const summaryParts = [
        values.transition === 'fade' ? t('screenSettings.playback.fade') : t('screenSettings.playback.cut'),
        values.syncEnabled && (comparison.hasMismatch ? t('screenSettings.playback.lengthsDiffer') : t('screenSettings.playback.inStep')),
        values.uhdVideoEnabled && '4K',
    ];

    async function editPlayback() {
        const changes = await showOverlay(PlaybackSheet, {screen, screenIds, initialValues: values});

        Object.entries(changes ?? {}).forEach(([field, value]) => getFieldProps(field).onChange(value));
    }

    return (
        <ListRow
            isWrite
            label={t('screenSettings.playback.title')}
            value={PLAYBACK_FIELDS.every((field) => field in values) ? summaryParts.filter(Boolean).join(' · ') : t('screens.bulk.mixed')}
            onPress={editPlayback}
            testID="setting-playback"
        />
    );
}
