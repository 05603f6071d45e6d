import { useState, type ReactElement } from 'react';
import { createPanelSections, type PanelControl, type PanelSection } from './panelControls';
import { PREVIEW_STYLES } from './previewStyles';

/** Wider than the frame, so that the page inside the frame shows only the app. */
export const MIN_PREVIEW_PAGE_WIDTH = 860;

function ControlInputs({ control }: { control: PanelControl }): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);

  if (control.kind === 'text') {
    return (
      <form
        onSubmit={(event) => {
          event.preventDefault();
          control.submit(String(new FormData(event.currentTarget).get('text')));
        }}
      >
        <input name="text" aria-label={control.label} defaultValue={control.initialText} />
        <button>{control.submitLabel}</button>
      </form>
    );
  }

  const isChoice = control.kind === 'choice';
  return (
    <div>
      {(isChoice ? control.options : control.actions).map(({ label, run }, index) => (
        <button
          key={label}
          aria-pressed={isChoice ? index === selectedIndex : undefined}
          onClick={() => {
            setSelectedIndex(index);
            run();
          }}
        >
          {label}
        </button>
      ))}
    </div>
  );
}

/** The app in a phone-sized frame, beside the controls for the frame's fakes. */
export function PreviewPage(): ReactElement {
  // A reloaded frame has new fakes in their initial state, so the controls start again too.
  const [panel, setPanel] = useState({ loadCount: 0, sections: [] as PanelSection[] });

  function connectPanel(frame: HTMLIFrameElement): void {
    const { spoolsightFakes } = frame.contentWindow as Window & typeof globalThis;
    setPanel({ loadCount: panel.loadCount + 1, sections: createPanelSections(spoolsightFakes) });
  }

  return (
    <main>
      <style>{PREVIEW_STYLES}</style>
      <iframe
        title="Spoolsight"
        src={location.href}
        onLoad={(event) => connectPanel(event.currentTarget)}
      />
      <aside key={panel.loadCount}>
        <h1>Spoolsight preview</h1>
        <p>
          Simulates what a browser lacks. The app reads the camera permission and the NFC hardware
          when a screen opens.
        </p>
        {panel.sections.map(({ title, controls }) => (
          <section key={title}>
            <h2>{title}</h2>
            {controls.map((control) => (
              <div key={control.label} role="group" aria-label={control.label}>
                <span>{control.label}</span>
                <ControlInputs control={control} />
              </div>
            ))}
          </section>
        ))}
      </aside>
    </main>
  );
}
