import {useMemo} from 'react';
import {UserAccessContext} from 'app/hooks/usePermission';
import {useResource} from 'app/store';

/** Leaves out the user's other fields, whose changes would render every control again. */
export function UserAccessProvider({children}) {
    const {id, role, isOwner, groupIds} = useResource('me').data ?? {};
    const access = useMemo(() => (id ? {id, role, isOwner, groupIds} : null), [id, role, isOwner, groupIds]);

    return <UserAccessContext value={access}>{children}</UserAccessContext>;
}
