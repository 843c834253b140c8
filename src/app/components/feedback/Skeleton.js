import {View} from 'react-native';
import {useTranslation} from 'app/i18n';
import {createUseStyles, RADII, SPACING} from 'app/theme';
import {Card} from '../basics/Card';
import {Grid} from '../basics/Grid';
import {Row, Stack} from '../basics/Stack';
import {RowGroup} from '../rows/RowGroup';

const LINE_WIDTHS = ['62%', '48%', '70%', '55%', '66%', '44%'];

function TextLines({width, fill}) {
    const styles = useStyles();

    return (
        <Stack gap="sm" fill={fill}>
            <View style={[styles.line, {width}]} />
            <View style={[styles.line, styles.shortLine]} />
        </Stack>
    );
}

/**
 * The outline of content during its first load.
 *
 * @param {{variant?: 'rows' | 'iconRows' | 'grid' | 'cards' | 'detail', columnCount?: number}} props `detail` is a picture above cards.
 */
export function Skeleton({variant = 'rows', columnCount = 2}) {
    const styles = useStyles();
    const {t} = useTranslation();

    return (
        <Stack accessible role="progressbar" aria-label={t('common.loading')} testID="skeleton">
            {(variant === 'rows' || variant === 'iconRows') && (
                <RowGroup>
                    {LINE_WIDTHS.map((width) => (
                        <Row key={width} style={styles.row}>
                            <View style={[styles.picture, variant === 'rows' ? styles.rowPicture : styles.rowIcon]} />
                            <TextLines fill width={width} />
                        </Row>
                    ))}
                </RowGroup>
            )}
            {variant === 'grid' && (
                <Grid columnCount={columnCount}>
                    {LINE_WIDTHS.map((width) => (
                        <Stack key={width} gap="sm">
                            <View style={styles.picture} />
                            <View style={[styles.line, {width}]} />
                        </Stack>
                    ))}
                </Grid>
            )}
            {variant === 'detail' && <View style={styles.picture} />}
            {(variant === 'detail' || variant === 'cards') &&
                LINE_WIDTHS.slice(0, 3).map((width) => (
                    <Card key={width} style={styles.card}>
                        <TextLines width={width} />
                    </Card>
                ))}
        </Stack>
    );
}

const useStyles = createUseStyles((colors) => ({
    row: {paddingHorizontal: SPACING.lg, paddingVertical: 10},
    card: {minHeight: 96},
    picture: {aspectRatio: 16 / 9, borderRadius: RADII.thumbnail, backgroundColor: colors.surfaceInset},
    rowPicture: {width: 96},
    rowIcon: {width: 20, aspectRatio: 1, marginVertical: SPACING.lg},
    line: {height: 12, borderRadius: RADII.pill, backgroundColor: colors.surfaceInset},
    shortLine: {width: '32%'},
}));
