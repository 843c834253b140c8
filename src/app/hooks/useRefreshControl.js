import {useAdapters} from 'app/providers/ServicesProvider';
import {useTheme} from 'app/theme';
import {useErrorToast} from './useWriteAction';

/** Returns the `refreshControl` of a scroll view, or undefined without `loadState`. A failed refresh shows a toast. */
export function useRefreshControl(loadState) {
    const {RefreshControl} = useAdapters().views;
    const {colors} = useTheme();
    const showErrorToast = useErrorToast();

    async function handleRefresh() {
        const error = await loadState.refresh();

        if (error) {
            showErrorToast(error);
        }
    }

    return (
        loadState && (
            <RefreshControl
                refreshing={loadState.isRefreshing}
                onRefresh={handleRefresh}
                tintColor={colors.textSecondary}
                colors={[colors.accent]}
                progressBackgroundColor={colors.surface}
            />
        )
    );
}
