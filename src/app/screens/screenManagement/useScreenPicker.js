import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, LoadFallback, MultiOptionPicker, OptionPicker, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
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

function ScreenPicker({Picker, noneLabel, ...pickerProps}) {
    const {t} = useTranslation();
    const loadState = useCollectionStatus('screens');
    const screenIds = useRecordIds('screens');
    const getRecord = useRecordGetter();

    const options = useMemo(() => {
        const screenOptions = screenIds.map((id) => ({value: id, label: getRecord('screens', id).name}));

        return noneLabel ? [{value: null, label: noneLabel}, ...screenOptions] : screenOptions;
    }, [screenIds, getRecord, noneLabel]);

    const emptyState = loadState.hasData ? (
        <EmptyState icon={faTv} title={t('screens.list.empty.title')} message={t('screens.list.empty.message')} />
    ) : (
        <LoadFallback loadState={loadState} />
    );

    return (
        <Picker
            options={options}
            getRowProps={getRowProps}
            searchPlaceholder={t('screens.list.search')}
            emptyState={emptyState}
            {...pickerProps}
        />
    );
}

/**
 * Both functions resolve to undefined when the sheet is dismissed.
 * - `pickScreen(options)` takes OptionPicker's props and resolves to a screen's id. `noneLabel` adds a first option with the value null.
 * - `pickScreens(options)` takes MultiOptionPicker's props, such as `selectedValues`, `confirmLabel` and `footer`, and resolves to ids.
 */
export function useScreenPicker() {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();

    return useMemo(
        () => ({
            pickScreen: (options) => showOverlay(ScreenPicker, {Picker: OptionPicker, title: t('screens.picker.single'), ...options}),
            pickScreens: (options) =>
                showOverlay(ScreenPicker, {Picker: MultiOptionPicker, title: t('screens.picker.multiple'), ...options}),
        }),
        [showOverlay, t],
    );
}
