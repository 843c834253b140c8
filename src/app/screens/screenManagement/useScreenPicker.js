import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {useCallback, useMemo} from 'react';
import {EmptyState, LoadFallback, MultiOptionPicker, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useCollectionStatus, useRecord, useRecordGetter, useRecordIds} from 'app/store';
import {ScreenThumbnail} from './ScreenThumbnail';
import {useActiveContentText} from './useActiveContent';

function OptionThumbnail({screenId}) {
    return <ScreenThumbnail screen={useRecord('screens', screenId)} size="small" />;
}

function ContentCaption({screen}) {
    const {t} = useTranslation();
    const contentText = useActiveContentText(screen);

    return (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {screen.status === 'offline' ? `${t('screens.status.offline')} · ${contentText}` : contentText}
        </Text>
    );
}

function OptionCaption({screenId}) {
    const screen = useRecord('screens', screenId);

    return screen && <ContentCaption screen={screen} />;
}

function getRowProps({value}) {
    return {leading: <OptionThumbnail screenId={value} />, children: <OptionCaption screenId={value} />};
}

export function ScreenPicker(pickerProps) {
    const {t} = useTranslation();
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
            {...pickerProps}
        />
    );
}

/** Returns `pickScreens(options)`, which takes MultiOptionPicker's props and resolves to ids, or to undefined when it is dismissed. */
export function useScreenPicker() {
    const {showOverlay} = useOverlays();

    return useCallback((options) => showOverlay(ScreenPicker, options), [showOverlay]);
}
