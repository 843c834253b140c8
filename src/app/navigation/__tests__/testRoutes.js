import {useEffect, useState} from 'react';
import {Button, Page, Text, TextField} from 'app/components';
import {useBiometricOffer} from 'app/screens/auth/useBiometricOffer';
import {useNotifications} from 'app/store';
import {ListDetailRoute} from '../ListDetailRoute';
import {useOpenRouteFromRoot} from '../useOpenRouteFromRoot';
import {useUnsavedChangesGuard} from '../useUnsavedChangesGuard';

export {authRoutes as SIGNED_OUT_ROUTES} from '../routes/authRoutes';

function Editor({id, onClose}) {
    const [draft, setDraft] = useState('');
    const leaveWithoutPrompt = useUnsavedChangesGuard(draft !== '');

    if (id === 'broken') {
        throw new Error('Expected render error');
    }

    return (
        <Page title={id} onBack={onClose} testID={`editor-${id}`}>
            <TextField label="Draft" value={draft} onChangeText={setDraft} testID="draft" />
            <Button label="Save" onPress={() => leaveWithoutPrompt(onClose)} testID="save" />
        </Page>
    );
}

function EditorRoute({navigation, route}) {
    return <Editor id={route.params.id} onClose={navigation.goBack} />;
}

function renderList({openDetail}) {
    return ['a', 'b', 'broken'].map((id) => <Button key={id} label={id} onPress={() => openDetail(id)} testID={`open-${id}`} />);
}

function ListRoute() {
    return (
        <ListDetailRoute
            collectionName="screens"
            detailRouteName="Editor"
            idParamName="id"
            renderList={renderList}
            renderDetail={(detail) => <Editor {...detail} />}
            placeholder={<Text>No selection</Text>}
        />
    );
}

export const SIGNED_IN_ROUTES = [
    {name: 'Dashboard', path: '', component: ListRoute},
    {name: 'Editor', path: 'editor/:id', component: EditorRoute},
];

export function SignedInEffects() {
    const {openedNotification, clearOpenedNotification} = useNotifications();
    const openRoute = useOpenRouteFromRoot();

    useBiometricOffer();

    useEffect(() => {
        if (openedNotification) {
            clearOpenedNotification();
            openRoute('Editor', {id: openedNotification.id});
        }
    }, [openedNotification, clearOpenedNotification, openRoute]);

    return null;
}
