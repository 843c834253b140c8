import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {useEffect, useEffectEvent} from 'react';
import {Button, Card, Sheet, Text} from 'app/components';
import {useWriteAction} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';

/**
 * Opens the system's share sheet with `message` and the link. It stays beneath, because the server gives a link only once.
 *
 * @param {{title: string, message: string, link: {url: string, expiresAt: string}}} props
 */
export function LinkSheet({title, message, link: {url, expiresAt}}) {
    const {t} = useTranslation();
    const {formatDateTime} = useFormatters();
    const {fileSharer} = useAdapters();
    const [shareLink] = useWriteAction(() => fileSharer.shareText(`${message}\n${url}`));
    const shareOnOpen = useEffectEvent(shareLink);

    useEffect(() => {
        shareOnOpen();
    }, []);

    return (
        <Sheet
            title={title}
            footer={<Button icon={faShareNodes} label={t('people.link.share')} onPress={shareLink} testID="link-share" />}
            testID="link-sheet">
            <Card>
                <Text selectable variant="caption" testID="link-url">
                    {url}
                </Text>
            </Card>
            <Text color="textSecondary">{t('people.link.hint', {time: formatDateTime(expiresAt)})}</Text>
        </Sheet>
    );
}
