import {webPageRequestSchema} from '@vitrina/contract';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useForm} from 'app/hooks';
import {requirePermission} from 'app/navigation/requirePermission';
import {AddWebPageScreen} from 'app/screens/media/webPages/AddWebPageScreen';
import {useActions} from 'app/store';
import {useUnsavedChangesGuard} from '../useUnsavedChangesGuard';

const FORM_SCHEMA = webPageRequestSchema.pick({url: true, name: true, hideOverlays: true});
const INITIAL_VALUES = {url: '', name: '', hideOverlays: false};

function AddWebPageRoute({navigation, route}) {
    const {createWebPage} = useActions();
    const [idempotencyKey] = useState(createUuid);
    const form = useForm({schema: FORM_SCHEMA, initialValues: INITIAL_VALUES, onSubmit: addWebPage});
    const leaveWithoutPrompt = useUnsavedChangesGuard(form.isDirty);

    async function addWebPage(fields) {
        const media = await createWebPage({...fields, folderId: route.params?.folderId}, idempotencyKey);

        if (navigation.isFocused()) {
            leaveWithoutPrompt(() => navigation.replace('MediaDetail', {mediaId: media.id}));
        }
    }

    return <AddWebPageScreen form={form} onBack={navigation.goBack} />;
}

export const webPageRoutes = [{name: 'AddWebPage', path: 'add-web-page', component: requirePermission('media.create', AddWebPageRoute)}];
