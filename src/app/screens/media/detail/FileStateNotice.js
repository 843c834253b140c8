import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {useTranslation} from 'react-i18next';
import {Notice} from 'app/components';
import {getMediaFailureMessage} from 'app/i18n';
import {getMediaState} from 'core/media/mediaState';

/** Says why a file is not ready or why its latest update failed. Renders nothing otherwise. */
export function FileStateNotice({media, onReplace}) {
    const {t} = useTranslation();
    const state = getMediaState(media);

    if (state === 'failed' || (state === 'ready' && media.failureCode)) {
        return (
            <Notice
                tone={state === 'failed' ? 'error' : 'warning'}
                title={state === 'failed' ? t('media.detail.failed') : t('media.detail.updateFailed')}
                message={getMediaFailureMessage(t, media.failureCode)}
                action={{isWrite: true, label: t('media.detail.chooseAnother'), onPress: onReplace, testID: 'media-choose-another'}}
                testID="media-failure"
            />
        );
    }

    return (
        state !== 'ready' && (
            <Notice
                icon={faArrowsRotate}
                title={t('media.detail.processing.title')}
                message={state === 'updating' ? t('media.detail.updating') : t('media.detail.processing.message')}
                testID="media-processing"
            />
        )
    );
}
