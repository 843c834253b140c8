import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {webUrlSchema} from '@vitrina/contract';
import {Icon, ListRow, Notice, RowGroup, Stack, Thumbnail} from 'app/components';
import {useOverlays, useWriteAction} from 'app/hooks';
import {getMediaFailureMessage, useTranslation} from 'app/i18n';
import {useActions} from 'app/store';
import {describeDisplay} from 'core/webPages/describeDisplay';
import {ADDRESS_INPUT_PROPS, HideOverlaysRow} from './fields';
import {VideoSiteNotice} from './VideoSiteNotice';

function FailureNotice({media}) {
    const {t} = useTranslation();
    const {retryMedia} = useActions();
    const [retryRender, isRetrying] = useWriteAction(() => retryMedia(media.id));
    const hasPicture = media.status === 'ready';

    return (
        <Notice
            tone={hasPicture ? 'warning' : 'error'}
            title={hasPicture ? t('webPages.failure.outdated') : t('webPages.failure.neverLoaded')}
            message={getMediaFailureMessage(t, media.failureCode)}
            action={{isWrite: true, label: t('common.retry'), onPress: retryRender, busy: isRetrying, testID: 'web-page-retry'}}
            testID="web-page-failure"
        />
    );
}

/** A web page item's failure, address, switch and display mode. Each change is saved at once. */
export function WebPageSettings({media}) {
    const {t} = useTranslation();
    const {prompt} = useOverlays();
    const {updateMedia} = useActions();
    const [setHideOverlays, isSaving] = useWriteAction((hideOverlays) => updateMedia(media.id, {hideOverlays}), {allowsOverlap: true});
    const display = describeDisplay({...media, updatePending: media.updatePending || isSaving});

    function editAddress() {
        return prompt({
            title: t('webPages.address.change'),
            label: t('webPages.address.label'),
            initialValue: media.url,
            schema: webUrlSchema,
            inputProps: {...ADDRESS_INPUT_PROPS, selectTextOnFocus: false},
            onSubmit: (url) => updateMedia(media.id, {url}),
        });
    }

    return (
        <Stack testID="web-page-settings">
            {media.failureCode ? <FailureNotice media={media} /> : null}
            <VideoSiteNotice address={media.url} />
            <RowGroup>
                <ListRow
                    isWrite
                    overline={t('webPages.address.label')}
                    label={media.url}
                    numberOfLines={3}
                    accessibilityHint={t('webPages.address.change')}
                    trailing={<Icon icon={faPen} size={14} />}
                    chevron="none"
                    onPress={editAddress}
                    testID="web-page-url"
                />
                {!media.linkedFile && (
                    <HideOverlaysRow isWrite checked={media.hideOverlays} onChange={setHideOverlays} testID="web-page-hide-overlays" />
                )}
                {display && (
                    <ListRow
                        overline={t('webPages.mode.overline')}
                        label={t(`webPages.mode.${display.mode}`)}
                        description={t(`webPages.reasons.${display.reason}`)}
                        trailing={
                            <Thumbnail size="small" uri={media.thumbnailUrl} fallbackIcon={faGlobe} dimmed={display.mode === 'preparing'} />
                        }
                        aria-live="polite"
                        testID="web-page-mode"
                    />
                )}
            </RowGroup>
        </Stack>
    );
}
