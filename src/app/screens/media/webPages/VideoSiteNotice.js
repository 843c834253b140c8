import {Notice} from 'app/components';
import {useTranslation} from 'app/i18n';
import {isVideoSitePage} from 'core/webPages/isVideoSitePage';

/** Nothing unless `address` is the watch page of a video site. */
export function VideoSiteNotice({address}) {
    const {t} = useTranslation();

    return (
        isVideoSitePage(address) && (
            <Notice
                tone="warning"
                title={t('webPages.videoSite.title')}
                message={t('webPages.videoSite.message')}
                testID="web-page-video-site"
            />
        )
    );
}
