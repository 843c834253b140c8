import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {computeViewport, getOrientation} from '@vitrina/contract';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card, IconButton, Row, Text} from 'app/components';
import {useMeasuredWidth} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {SPACING, useIsWideLayout} from 'app/theme';
import {formatSize} from '../screenText';
import {AnimatedTv} from './AnimatedTv';

// On a phone, this share of the window's height leaves the rotation and resize mode tiles on view without scrolling.
const HEIGHT_RATIOS = {compact: 0.17, narrow: 0.21, wide: 0.28};

/** Takes the result of `useScreenPreview`. `note` follows the caption. `isCompact` makes it lower and omits the captions, for a sheet. */
export function DisplayPreview({preview, layers, media, itemIndex, itemCount, onStep, note, isCompact}) {
    const {t} = useTranslation();
    const [width, measurementProps] = useMeasuredWidth();
    const layoutName = useIsWideLayout() ? 'wide' : 'narrow';
    const height = Math.round(useWindowDimensions().height * HEIGHT_RATIOS[isCompact ? 'compact' : layoutName]);
    const {layout} = preview;
    const name = media?.name ?? t('screenSettings.preview.testPattern');
    const caption = t(`screenSettings.preview.${getOrientation(layout)}`, {
        size: formatSize(computeViewport(layout)),
    });

    function renderStepButton(step, buttonProps) {
        return itemCount > 1 && <IconButton size={16} onPress={() => onStep(step)} {...buttonProps} />;
    }

    return (
        <Card inset style={itemCount > 1 && styles.cardWithButtons} testID={isCompact ? 'sheet-preview' : 'display-preview'}>
            <Row gap="none">
                {renderStepButton(-1, {icon: faChevronLeft, label: t('screenSettings.preview.previous'), testID: 'preview-previous'})}
                <View accessible role="img" aria-label={`${caption}, ${name}`} {...measurementProps} style={[styles.tvArea, {height}]}>
                    {width > 0 && <AnimatedTv layers={layers} bounds={{width, height}} />}
                </View>
                {renderStepButton(1, {icon: faChevronRight, label: t('screenSettings.preview.next'), testID: 'preview-next'})}
            </Row>
            {!isCompact && (
                <View style={styles.captions}>
                    <Text variant="captionStrong" align="center" numberOfLines={1} testID="preview-item">
                        {itemCount > 1 ? t('screenSettings.preview.position', {position: itemIndex + 1, total: itemCount, name}) : name}
                    </Text>
                    <Text variant="caption" color="textSecondary" align="center" testID="preview-caption">
                        {note ? `${caption} · ${note}` : caption}
                    </Text>
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    cardWithButtons: {paddingHorizontal: 0},
    tvArea: {flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center'},
    captions: {paddingHorizontal: SPACING.sm, marginBottom: -SPACING.xs},
});
