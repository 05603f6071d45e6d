import type { FakeServer } from '../server/fakeServer';
import type { AppScenario } from '../testing/appScenario';
import type { PreviewApp } from './previewApp';

export type Step = (app: PreviewApp) => Promise<void>;

/** One state of one screen. Each file in `scenes/` exports its list as `scenes`. */
export interface Scene {
  name: string;
  scenario?: AppScenario;
  /** Brings the freshly started app into the state. */
  show: Step;
}

/** Returns a step that runs `steps` in order. */
export function chainSteps(...steps: Step[]): Step {
  return async (app) => {
    for (const step of steps) await step(app);
  };
}

export function stallRequests(server: FakeServer): void {
  server.injectFault({ count: Infinity }, { kind: 'stall', afterApplying: false });
}

export function stallSecondPage(server: FakeServer): void {
  server.injectFault({ path: /^\/spool$/ }, { kind: 'delay', milliseconds: 0 });
  server.injectFault({ path: /^\/spool$/ }, { kind: 'stall', afterApplying: false });
}
