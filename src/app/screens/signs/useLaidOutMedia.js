import {useSignPreview} from './useSignPreview';

/** Returns `media`, which may be undefined. A sign gets the picture and the size that it has on a screen with `viewportSize`. */
export function useLaidOutMedia(media, viewportSize) {
    const {pictureUrls, isCurrent} = useSignPreview(media?.sign ?? null, [viewportSize.width / viewportSize.height]);

    return isCurrent ? {...media, ...viewportSize, url: pictureUrls[0], thumbnailUrl: pictureUrls[0]} : media;
}
