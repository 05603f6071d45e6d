import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type IconName } from '../../../components/controls/Icon';
import { IconCircle } from '../../../components/controls/IconCircle';
import { StatGrid } from '../../../components/layout/StatGrid';
import { TagPreviewCard } from '../../../components/nfc/TagPreviewCard';
import { getPayloadHexes } from '../../../domain/openSpool';
import type { TagContent } from '../../../domain/tagContent';

const ICONS = {
  spoolReference: 'pricetag-outline',
  locationReference: 'location-outline',
  damaged: 'warning-outline',
  unrecognized: 'help-outline',
  blank: 'radio-outline',
  unreadable: 'warning-outline',
} satisfies Record<string, IconName>;

function formatRange(minTempC: number | null, maxTempC: number | null): string | null {
  const bounds = [...new Set([minTempC, maxTempC])].filter((tempC) => tempC !== null);
  return bounds.length > 0 ? `${bounds.join('–')}\u00A0°C` : null;
}

interface TagContentCardProps {
  uid: string;
  content: TagContent;
}

export function TagContentCard({ uid, content }: TagContentCardProps): ReactElement {
  const { t } = useTranslation();

  if (content.kind !== 'openSpool') {
    const values = {
      id: content.kind === 'spoolReference' ? content.spoolId : '',
      location: content.kind === 'locationReference' ? content.location : '',
    };
    return (
      <TagPreviewCard
        overline={uid}
        title={t(`scan.content.${content.kind}.title`, values)}
        subtitle={t(`scan.content.${content.kind}.detail`, values)}
        leading={<IconCircle name={ICONS[content.kind]} size={56} />}
      />
    );
  }
  return (
    <TagPreviewCard
      overline={uid}
      title={[content.type, content.subtype].filter(Boolean).join(' ') || t('records.noMaterial')}
      subtitle={content.brand ?? t('records.noVendor')}
      hexes={getPayloadHexes(content)}
    >
      <StatGrid
        stats={[
          {
            label: t('records.printSettings.nozzle'),
            value: formatRange(content.minTempC, content.maxTempC),
          },
          {
            label: t('records.printSettings.bed'),
            value: formatRange(content.bedMinTempC, content.bedMaxTempC),
          },
          {
            label: t('records.field.color'),
            value: content.colors[0] ? `#${content.colors[0]}` : null,
          },
        ]}
      />
    </TagPreviewCard>
  );
}
