import {useEffect, useMemo} from 'react';
import {Button, List, Row, Sheet} from 'app/components';
import {useTranslation} from 'app/i18n';
import {useUploadQueue, useUploads} from 'app/store';
import {hasConflict, isAccepted, isRetryable, sortFailedFirst} from 'core/uploads/upload';
import {UploadRow} from './UploadRow';
import {useDiscardUploads} from './useDiscardUploads';
import {useRowShiftGuard} from './useRowShiftGuard';

/** Every upload of a batch, the failed ones first. */
export function UploadListSheet({onClose}) {
    const {t} = useTranslation();
    const {retryUploads} = useUploadQueue();
    const discardUploads = useDiscardUploads();
    const uploads = useUploads();
    const sortedUploads = useMemo(() => sortFailedFirst(uploads), [uploads]);
    const unsentUploads = uploads.filter((upload) => !isAccepted(upload));
    // Overwriting a newer file is decided in its own row.
    const retryableUploads = uploads.filter((upload) => isRetryable(upload) && !hasConflict(upload));
    const isEmpty = uploads.length === 0;
    const shiftGuard = useRowShiftGuard();
    const renderRow = ({item}) => <UploadRow upload={item} shiftGuard={shiftGuard} />;

    useEffect(() => {
        if (isEmpty) {
            onClose();
        }
    }, [isEmpty, onClose]);

    const footer = unsentUploads.length > 0 && (
        <Row wrap>
            <Button
                fill
                variant="outline"
                color="error"
                label={t('uploads.batch.discard', {value: unsentUploads.length})}
                onPress={() => discardUploads(unsentUploads)}
                testID="uploads-discard-all"
            />
            {retryableUploads.length > 0 && (
                <Button
                    fill
                    isWrite
                    label={t('uploads.batch.retryAll')}
                    onPress={() => retryUploads(retryableUploads)}
                    testID="uploads-retry-all"
                />
            )}
        </Row>
    );

    return (
        <Sheet tall title={t('uploads.title')} footer={footer} testID="upload-list">
            <List variant="edgeToEdge" data={sortedUploads} renderItem={renderRow} />
        </Sheet>
    );
}
