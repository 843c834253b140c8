import {requirePermission} from 'app/navigation/requirePermission';
import {PeopleScreen} from 'app/screens/people/PeopleScreen';
import {useActions, usePeople, useServerInfo, useSession} from 'app/store';

function PeopleRoute({navigation}) {
    return (
        <PeopleScreen
            loadState={usePeople()}
            userId={useSession().userId}
            isMailEnabled={Boolean(useServerInfo()?.isMailEnabled)}
            actions={useActions()}
            onBack={navigation.goBack}
        />
    );
}

export const peopleRoutes = [{name: 'People', path: 'settings/people', component: requirePermission('users.list', PeopleRoute)}];
