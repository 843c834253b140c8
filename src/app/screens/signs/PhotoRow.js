import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {Field, IconButton, IconTile, ListRow, RowGroup} from 'app/components';
import {useTranslation} from 'app/i18n';
import {useCollectionStatus, useRecord} from 'app/store';
import {MediaThumbnail} from '../media/MediaThumbnail';
import {useMediaPicker} from '../media/useMediaPicker';

export function PhotoRow({photoMediaId, onChange}) {
    const {t} = useTranslation();
    const {pickMediaItem} = useMediaPicker();
    const photo = useRecord('media', photoMediaId);
    const {hasData} = useCollectionStatus('media');

    async function pickPhoto() {
        const mediaId = await pickMediaItem({title: t('signs.photo.choose'), type: 'image', allowsUpload: true});

        if (mediaId) {
            onChange(mediaId);
        }
    }

    const removeButton = (
        <IconButton
            icon={faXmark}
            size={16}
            color="textSecondary"
            label={t('signs.photo.remove')}
            onPress={() => onChange(null)}
            testID="sign-photo-remove"
        />
    );

    return (
        <Field error={photoMediaId && hasData && !photo ? t('signs.photo.deleted') : null} testID="sign-photo">
            <RowGroup>
                <ListRow
                    label={photoMediaId ? t('signs.photo.change') : t('signs.photo.add')}
                    description={photo?.name}
                    numberOfLines={1}
                    leading={photo ? <MediaThumbnail media={photo} size="small" /> : <IconTile icon={faImage} />}
                    actions={photoMediaId && removeButton}
                    chevron={photoMediaId ? 'none' : 'right'}
                    onPress={pickPhoto}
                    testID="sign-photo"
                />
            </RowGroup>
        </Field>
    );
}
