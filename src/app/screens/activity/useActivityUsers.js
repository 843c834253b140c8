import {useEffect, useState} from 'react';
import {useActions} from 'app/store';
import {ignoreError} from 'core/primitives/tasks';

/** Returns the `{id, name}` of each user who has an entry, which is empty until they load. A change of `reloadKey` fetches them again. */
export function useActivityUsers(reloadKey) {
    const {listActivityUsers} = useActions();
    const [users, setUsers] = useState([]);

    useEffect(() => {
        if (reloadKey) {
            listActivityUsers().then(({items}) => setUsers(items), ignoreError);
        }
    }, [listActivityUsers, reloadKey]);

    return users;
}
