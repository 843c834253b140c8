import {documentView} from './document';
import {imageView} from './image';
import {signView} from './sign';
import {videoView} from './video';
import {webPageView} from './webPage';

/**
 * The app's part of a media type.
 *
 * @typedef {object} TypeView
 * @property {object} icon Stands in for a missing thumbnail.
 * @property {object} [badgeIcon] Marks the thumbnail of a ready item.
 * @property {Function} Preview The top of Media detail. Its props are `media`, a `placeholder` element for an item that is not ready, and
 *     `children`, which say where the item is showing. A sign's also uses `onEditSign`.
 */

const TYPE_VIEWS = {image: imageView, video: videoView, document: documentView, webpage: webPageView, sign: signView};

/** @returns {Partial<TypeView>} Empty when `media` is undefined or its `type` is unknown. */
export function getTypeView(media) {
    return TYPE_VIEWS[media?.type] ?? {};
}
