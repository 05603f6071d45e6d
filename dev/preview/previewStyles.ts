import { THEME_COLORS, type ThemeColors } from '../../src/theme/colors';

function declareVariables(colors: ThemeColors): string {
  return Object.entries(colors)
    .map(([role, color]) => `--${role}: ${color};`)
    .join(' ');
}

export const PREVIEW_STYLES = `
:root { color-scheme: light dark; ${declareVariables(THEME_COLORS.light)} }
@media (prefers-color-scheme: dark) { :root { ${declareVariables(THEME_COLORS.dark)} } }
main {
  flex: 1; display: flex; align-items: center; justify-content: center; gap: 48px; padding: 16px;
  min-height: 0; background: var(--surfaceRaised); color: var(--text); font: 14px/1.4 system-ui, sans-serif;
}
iframe {
  flex: none; width: 390px; height: min(844px, 100% - 16px); border: 8px solid #000; border-radius: 28px;
  box-shadow: 0 12px 48px var(--shadow);
}
aside { flex: 0 1 540px; max-height: 100%; overflow-y: auto; }
h1 { margin: 0; font-size: 22px; }
h2 { margin: 0; font-size: 11px; letter-spacing: 1.1px; text-transform: uppercase; color: var(--textMuted); }
p { margin: 4px 0 0; color: var(--textSecondary); }
section { display: grid; gap: 12px; margin-top: 12px; padding: 16px; border-radius: 16px; background: var(--card); }
[role='group'] { display: grid; grid-template-columns: 104px 1fr; align-items: baseline; }
[role='group'] > :last-child { display: flex; flex-wrap: wrap; gap: 6px; }
button, input {
  padding: 6px 10px; border: 1px solid var(--borderStrong); border-radius: 8px;
  background: none; color: inherit; font: inherit;
}
input { flex: 1; min-width: 0; }
button { cursor: pointer; }
button:not([aria-pressed]) { border-color: transparent; background: var(--surfaceRaised); }
button:active { opacity: 0.6; }
button[aria-pressed='true'] { border-color: var(--accent); background: var(--accent); color: var(--onAccent); }
`;
