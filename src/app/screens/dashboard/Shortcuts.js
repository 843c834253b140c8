import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faChartColumn} from '@fortawesome/free-solid-svg-icons/faChartColumn';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button, Grid, Row, Tile} from 'app/components';
import {useIsPermitted} from 'app/hooks';
import {useTranslation} from 'app/i18n';

const AREA_ICONS = {screens: faTv, media: faImages, playlists: faListUl, reports: faChartColumn};
// Below this window width, a quarter of the row is narrower than the longest Hungarian and Romanian labels.
const SINGLE_ROW_MIN_WIDTH = 360;

/** @param {{onOpenArea: (area: 'screens' | 'media' | 'playlists' | 'reports') => void}} props */
export function AreaTiles({onOpenArea}) {
    const {t} = useTranslation();
    const {width} = useWindowDimensions();

    return (
        <Grid columnCount={width < SINGLE_ROW_MIN_WIDTH ? 2 : 4} gap="sm">
            {Object.entries(AREA_ICONS).map(([area, icon]) => (
                <Tile
                    key={area}
                    icon={icon}
                    label={t(`dashboard.areas.${area}`)}
                    onPress={() => onOpenArea(area)}
                    testID={`open-${area}`}
                    style={styles.tile}
                />
            ))}
        </Grid>
    );
}

export function QuickActions({onPairScreen, onUpload}) {
    const {t} = useTranslation();
    const canPair = useIsPermitted('screens.pair');
    const canUpload = useIsPermitted('media.upload');

    return (
        canUpload && (
            <Row wrap align="stretch">
                {canPair && (
                    <Button fill isWrite icon={faPlus} label={t('dashboard.pairScreen')} onPress={onPairScreen} testID="dashboard-pair" />
                )}
                <Button
                    fill
                    isWrite
                    variant="subtle"
                    icon={faCamera}
                    label={t('dashboard.upload')}
                    onPress={onUpload}
                    testID="dashboard-upload"
                />
            </Row>
        )
    );
}

const styles = StyleSheet.create({tile: {paddingHorizontal: 0}});
