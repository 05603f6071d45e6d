import type { AppScenario } from '../testing/appScenario';
import type { PreviewApp } from './previewApp';

/** One state of one screen. Each file in `scenes/` exports its list as `scenes`. */
export interface Scene {
  name: string;
  scenario?: AppScenario;
  /** Brings the freshly started app into the state. */
  show(app: PreviewApp): Promise<void>;
}
