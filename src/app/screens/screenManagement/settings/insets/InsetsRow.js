import {computeViewport} from '@vitrina/contract';
import {useState} from 'react';
import {useOverlays} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {createTaskQueue} from 'core/primitives/tasks';
import {getLayoutSettings} from 'core/screens/previewGeometry';
import {formatSize} from '../../screenText';
import {SettingRow} from '../SettingRows';
import {InsetsSheet} from './InsetsSheet';
import {useCalibration} from './useCalibration';

/** The TV of `screenId` keeps showing the edited insets until they are saved or discarded. The other props are InsetsSheet's. */
export function InsetsRow({draft, ...sheetProps}) {
    const {t} = useTranslation();
    const {formatNumber} = useFormatters();
    const {showOverlay} = useOverlays();
    const [enqueueTask] = useState(createTaskQueue);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const {screen, screenId} = sheetProps;
    const {insets: editedInsets} = draft.changes;

    useCalibration({screenId, insets: editedInsets, isEnabled: Boolean(editedInsets) && !isSheetOpen, enqueueTask});

    function formatInsets() {
        const {top} = screen.insets;

        if (Object.values(screen.insets).some((inset) => inset !== top)) {
            return formatSize(computeViewport(getLayoutSettings(screen)));
        }

        return top === 0 ? t('screenSettings.insets.none') : t('screenSettings.insets.uniform', {percent: formatNumber(top * 100)});
    }

    function requestInsets() {
        setIsSheetOpen(true);

        return showOverlay(InsetsSheet, {...sheetProps, enqueueTask}).finally(() => setIsSheetOpen(false));
    }

    return (
        <SettingRow
            {...draft.getFieldProps('insets')}
            label={t('screenSettings.insets.title')}
            valueText={formatInsets()}
            requestValue={requestInsets}
            testID="setting-insets"
        />
    );
}
