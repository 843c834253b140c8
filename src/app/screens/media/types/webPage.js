import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {resolveLinkedFile} from '@vitrina/contract';
import {WebPagePreview, WebPageSettings} from '../webPages';
import {PagedPreview} from './document';

function WebPageDetail({media, children}) {
    return (
        <>
            {media.linkedFile ? (
                <PagedPreview media={resolveLinkedFile(media)}>{children}</PagedPreview>
            ) : (
                <>
                    <WebPagePreview media={media} />
                    {children}
                </>
            )}
            <WebPageSettings media={media} />
        </>
    );
}

/** @type {import('./index').TypeView} */
export const webPageView = {icon: faGlobe, badgeIcon: faGlobe, Preview: WebPageDetail};
