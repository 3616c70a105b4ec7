import type { ReactNode } from 'react';
import { useAsyncAction } from '../hooks/useAsyncAction';
import type { ResourceState } from '../store/create-resource-store';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface ResourceViewProps<Data> {
  resource: Pick<ResourceState<Data>, 'data' | 'error' | 'refresh'>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a resource's data if there is any, else its load error, else a skeleton. */
export function ResourceView<Data>({
  resource,
  skeleton = <Skeleton />,
  children,
}: ResourceViewProps<Data>): ReactNode {
  const [retry, isRetrying] = useAsyncAction(resource.refresh);
  if (resource.data !== null) return children(resource.data);
  if (resource.error === null || isRetrying) return skeleton;
  return <ErrorState message={resource.error} onRetry={retry} />;
}
