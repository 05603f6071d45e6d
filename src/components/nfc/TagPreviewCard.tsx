import type { ReactElement, ReactNode } from 'react';
import type { MultiColorDirection } from '../../domain/records';
import { AppText } from '../controls/AppText';
import { SpoolGauge } from '../drawings/SpoolGauge';
import { Card } from '../layout/Card';
import { DrawingRow } from '../layout/DrawingRow';

interface TagPreviewCardProps {
  overline: string;
  title: string;
  subtitle: string;
  /** Replaces the spool drawing. */
  leading?: ReactNode;
  hexes?: string[];
  /** A payload has none, so its colours are drawn as a pie. */
  direction?: MultiColorDirection | null;
  children?: ReactNode;
}

/** What a tag holds or is about to hold. */
export function TagPreviewCard({
  overline,
  title,
  subtitle,
  leading,
  hexes = [],
  direction,
  children,
}: TagPreviewCardProps): ReactElement {
  const color = { hexes, direction: direction ?? (hexes.length > 1 ? 'coaxial' : null) };
  return (
    <Card>
      <DrawingRow drawing={leading ?? <SpoolGauge size={80} color={color} fraction={1} />}>
        <AppText preset="overline" color="textMuted" numberOfLines={2}>
          {overline}
        </AppText>
        <AppText role="heading" preset="heading" numberOfLines={3}>
          {title}
        </AppText>
        <AppText color="textSecondary">{subtitle}</AppText>
      </DrawingRow>
      {children}
    </Card>
  );
}
