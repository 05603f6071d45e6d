import type { SpoolDetails } from '../../../domain/records';
import type { SpoolHistory } from '../hooks/useSpoolHistory';

export interface SpoolSheetProps {
  details: SpoolDetails;
  history: SpoolHistory;
  onClose(): void;
}
