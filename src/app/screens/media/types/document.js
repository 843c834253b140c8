import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {useState} from 'react';
import {IconButton, Row, Text} from 'app/components';
import {useTranslation} from 'app/i18n';
import {FilePreview} from '../detail/FilePreview';

function PageStepper({pageIndex, pageCount, onChange}) {
    const {t} = useTranslation();

    return (
        <Row justify="center">
            <IconButton
                icon={faChevronLeft}
                size={16}
                label={t('mediaDetail.pages.previous')}
                disabled={pageIndex === 0}
                onPress={() => onChange(pageIndex - 1)}
                testID="media-page-previous"
            />
            <Text variant="bodyStrong" aria-live="polite" testID="media-page-position">
                {t('mediaDetail.pages.position', {page: pageIndex + 1, pageCount})}
            </Text>
            <IconButton
                icon={faChevronRight}
                size={16}
                label={t('mediaDetail.pages.next')}
                disabled={pageIndex === pageCount - 1}
                onPress={() => onChange(pageIndex + 1)}
                testID="media-page-next"
            />
        </Row>
    );
}

/** A FilePreview that steps through the pages of a file that has several. */
export function PagedPreview({media, ...previewProps}) {
    const [chosenIndex, setChosenIndex] = useState(0);
    const pageUrls = media.pageUrls ?? [];
    // A replacement can have fewer pages.
    const pageIndex = Math.min(chosenIndex, pageUrls.length - 1);

    return (
        <FilePreview
            {...previewProps}
            media={pageIndex > 0 ? {...media, url: pageUrls[pageIndex], thumbnailUrl: null} : media}
            controls={pageUrls.length > 1 && <PageStepper pageIndex={pageIndex} pageCount={pageUrls.length} onChange={setChosenIndex} />}
        />
    );
}

/** @type {import('./index').TypeView} */
export const documentView = {icon: faFileLines, badgeIcon: faFileLines, Preview: PagedPreview};
