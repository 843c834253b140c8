import {useState} from 'react';
import {useErrorToast} from 'app/hooks/useWriteAction';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useTheme} from 'app/theme';

/** The `refreshControl` of a scroll view, which adds `style` and `children` on Android. A failed refresh shows a toast. */
export function PullToRefresh({loadState, ...controlProps}) {
    const {RefreshControl} = useAdapters().views;
    const {colors} = useTheme();
    const showErrorToast = useErrorToast();
    // RefreshControl stops the native spinner unless `refreshing` is true in the first commit after a pull. `loadState` can arrive later.
    const [isPending, setIsPending] = useState(false);

    async function handleRefresh() {
        setIsPending(true);

        const error = await loadState.refreshData();

        setIsPending(false);

        if (error) {
            showErrorToast(error);
        }
    }

    return (
        <RefreshControl
            {...controlProps}
            refreshing={isPending || loadState.isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.textSecondary}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
        />
    );
}
