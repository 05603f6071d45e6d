import type { ReactElement } from 'react';
import { Card } from '../../../components/layout/Card';
import { SkeletonBlock, SkeletonRows } from '../../../components/layout/Skeleton';

export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <SkeletonBlock width={130} height={12} />
        <SkeletonBlock width={160} height={46} />
        <SkeletonBlock width="100%" height={10} />
        <SkeletonBlock width="70%" height={12} />
      </Card>
      <SkeletonRows rowCount={3} />
      <Card>
        <SkeletonBlock width={90} height={12} />
        <SkeletonBlock width={112} height={112} />
      </Card>
    </>
  );
}
