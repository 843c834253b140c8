import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {WebPagePreview, WebPageSettings} from '../webPages';

function WebPageDetail({media, children}) {
    return (
        <>
            <WebPagePreview media={media} />
            {children}
            <WebPageSettings media={media} />
        </>
    );
}

/** @type {import('./index').TypeView} */
export const webPageView = {icon: faGlobe, badgeIcon: faGlobe, Preview: WebPageDetail};
