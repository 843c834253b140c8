import {faFont} from '@fortawesome/free-solid-svg-icons/faFont';
import {faPenToSquare} from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import {Button, Notice} from 'app/components';
import {useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions} from 'app/store';
import {FilePreview} from '../detail/FilePreview';

function SignDetail({onEditSign, ...previewProps}) {
    const {id, sign, failureCode} = previewProps.media;
    const {t} = useTranslation();
    const {updateSign} = useActions();
    const [retryRender] = useWriteAction(() => updateSign(id, {base: sign, local: sign}));

    return (
        <>
            <FilePreview {...previewProps} />
            {failureCode && (
                <Notice
                    tone="error"
                    title={t('signs.renderFailed.title')}
                    message={t('signs.renderFailed.message')}
                    action={{isWrite: true, label: t('common.retry'), onPress: retryRender, testID: 'sign-retry'}}
                    testID="media-failure"
                />
            )}
            <Button isWrite variant="subtle" icon={faPenToSquare} label={t('signs.edit')} onPress={onEditSign} testID="media-edit-sign" />
        </>
    );
}

/** @type {import('./index').TypeView} */
export const signView = {icon: faFont, Preview: SignDetail};
