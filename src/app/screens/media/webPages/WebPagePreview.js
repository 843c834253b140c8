import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {OVERLAY_HIDING_SCRIPT} from '@vitrina/contract';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SegmentedControl, Stack, Thumbnail} from 'app/components';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useConnection} from 'app/store';
import {createUseStyles, RADII, useTheme} from 'app/theme';
import {describeDisplay} from 'core/webPages/describeDisplay';
import {ZoomControl} from './ZoomControl';

const VIEW_NAMES = ['page', 'landscape', 'portrait'];

function Snapshot({media, orientation, ...thumbnailProps}) {
    return (
        <Thumbnail
            {...thumbnailProps}
            uri={media.snapshotUrls?.[orientation]}
            // Without a connection, the thumbnail is the picture that the image cache is likely to hold.
            placeholderUri={orientation === 'landscape' ? media.thumbnailUrl : null}
            size="fill"
            fallbackIcon={faGlobe}
            style={useStyles().frame}
            testID="web-page-snapshot"
        />
    );
}

/** Shows `fallback` once the page has failed to load. */
function LivePage({media, label, fallback}) {
    const {t} = useTranslation();
    const styles = useStyles();
    const {colors} = useTheme();
    const {WebView} = useAdapters().views;
    const [hasLoaded, setHasLoaded] = useState(false);
    const [hasFailed, setHasFailed] = useState(false);

    if (hasFailed) {
        return fallback;
    }

    return (
        <View style={styles.frame}>
            <WebView
                url={media.url}
                injectedScript={media.hideOverlays ? OVERLAY_HIDING_SCRIPT : undefined}
                onLoad={() => setHasLoaded(true)}
                onError={() => setHasFailed(true)}
                accessibilityLabel={label}
                style={StyleSheet.absoluteFill}
                testID="web-page-view"
            />
            {!hasLoaded && <ActivityIndicator aria-label={t('common.loading')} color={colors.controlBorder} />}
        </View>
    );
}

/** The page itself, or the server's picture of it for a landscape or a portrait screen. Nothing for a page that never loaded. */
export function WebPagePreview({media}) {
    const {t} = useTranslation();
    const {isOnline} = useConnection();
    const [chosenView, setChosenView] = useState(null);
    // Until the operator chooses a view, the preview is the one that screens show. Only the server's pictures show the zoom.
    const isZoomed = (media.zoom ?? 1) !== 1;
    const selectedView = chosenView ?? (isZoomed || describeDisplay(media)?.mode === 'snapshot' ? 'landscape' : 'page');
    const {snapshotUrls} = media;
    const label = t('webPages.preview.description', {name: media.name});

    function renderView() {
        if (snapshotUrls?.[selectedView]) {
            const pendingProps = media.updatePending && {dimmed: true, badge: {label: t('media.states.updating')}};

            return <Snapshot media={media} orientation={selectedView} label={label} {...pendingProps} />;
        }

        const badge = snapshotUrls && {label: t('webPages.preview.savedPicture')};
        const fallback = <Snapshot media={media} orientation="landscape" label={label} badge={badge} />;

        return isOnline ? (
            <LivePage key={`${media.url} ${media.hideOverlays}`} media={media} label={label} fallback={fallback} />
        ) : (
            fallback
        );
    }

    if (media.status === 'failed') {
        return null;
    }

    return (
        <Stack gap="sm" testID="web-page-preview">
            {renderView()}
            {snapshotUrls && (
                <SegmentedControl
                    label={t('webPages.preview.label')}
                    options={VIEW_NAMES.map((value) => ({value, label: t(`webPages.preview.${value}`)}))}
                    value={selectedView}
                    onChange={setChosenView}
                    testID="web-page-views"
                />
            )}
            {snapshotUrls && (
                <ZoomControl media={media} onChange={() => setChosenView(selectedView === 'page' ? 'landscape' : selectedView)} />
            )}
        </Stack>
    );
}

const useStyles = createUseStyles((colors) => ({
    frame: {
        aspectRatio: 4 / 3,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADII.card,
        backgroundColor: colors.surfaceInset,
        overflow: 'hidden',
    },
}));
