import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {ZOOM_RANGE} from '@vitrina/contract';
import {StyleSheet} from 'react-native';
import {IconButton, Row, Stack, Text} from 'app/components';
import {useWriteAction} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useActions} from 'app/store';

const ZOOM_STEPS = [ZOOM_RANGE.min, 0.75, 1, 1.25, 1.5, 2, 2.5, ZOOM_RANGE.max];

/** Saves each step at once, and calls `onChange` before it does. */
export function ZoomControl({media: {id, zoom = 1}, onChange}) {
    const {t} = useTranslation();
    const {formatPercent} = useFormatters();
    const {updateMedia} = useActions();
    const [saveZoom] = useWriteAction((nextZoom) => updateMedia(id, {zoom: nextZoom}), {allowsOverlap: true});

    function renderButton(name, icon, nextZoom) {
        function handlePress() {
            onChange();
            saveZoom(nextZoom);
        }

        return (
            <IconButton
                isWrite
                icon={icon}
                size={14}
                color="textPrimary"
                label={t(`webPages.zoom.${name}`)}
                disabled={!nextZoom}
                onPress={handlePress}
                testID={`web-page-zoom-${name}`}
            />
        );
    }

    const smallerZoom = ZOOM_STEPS.filter((step) => step < zoom).pop();
    const largerZoom = ZOOM_STEPS.find((step) => step > zoom);

    return (
        <Row gap="xs">
            <Stack fill gap="none">
                <Text variant="bodyStrong">{t('webPages.zoom.label')}</Text>
                <Text variant="caption" color="textSecondary">
                    {t('webPages.zoom.description')}
                </Text>
            </Stack>
            {renderButton('decrease', faMinus, smallerZoom)}
            <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.value} testID="web-page-zoom">
                {formatPercent(zoom)}
            </Text>
            {renderButton('increase', faPlus, largerZoom)}
        </Row>
    );
}

const styles = StyleSheet.create({value: {minWidth: 48, flexShrink: 0}});
