import {ErrorState} from './EmptyState';
import {Skeleton} from './Skeleton';

/** What shows in place of data that has never loaded: the error with Retry, or else a Skeleton, whose props it takes. */
export function LoadFallback({loadState: {error, refreshData}, ...skeletonProps}) {
    return error ? <ErrorState error={error} onRetry={refreshData} /> : <Skeleton {...skeletonProps} />;
}
