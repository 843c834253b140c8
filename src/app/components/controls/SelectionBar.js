import {Grid} from '../basics/Grid';
import {Tile} from './Tile';

/** The footer of a selection mode. `actions` holds the props of one Tile each, and `disabled` applies to all of them. */
export function SelectionBar({actions, disabled}) {
    return (
        <Grid columnCount={actions.length} gap="sm">
            {actions.map((action) => (
                <Tile key={action.testID} isWrite {...action} disabled={disabled || action.disabled} />
            ))}
        </Grid>
    );
}
