import {useTranslation} from 'react-i18next';
import type {ExportFormat} from '../../domain/export/runEncoder';
import type {IconName} from '../Icon';
import {ListRow} from '../ListRow';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  fit: 'watch',
  gpx: 'map-marker-path',
  csv: 'table',
};

interface FormatRowProps {
  format: ExportFormat;
  onPress(): void;
  /** Disables the row and replaces its description. */
  unavailableReason?: string;
}

export function FormatRow({format, onPress, unavailableReason}: FormatRowProps) {
  const {t} = useTranslation();
  return (
    <ListRow
      icon={FORMAT_ICONS[format]}
      title={t(`dataExport.formats.${format}.title`)}
      subtitle={unavailableReason ?? t(`dataExport.formats.${format}.subtitle`)}
      isDisabled={unavailableReason !== undefined}
      onPress={onPress}
    />
  );
}
