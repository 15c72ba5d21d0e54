import { applyOpacity, COLORS, OPACITY, type ColorScheme } from '../../../src/theme/colors';
import type { PageOptions } from './pageOptions';

function renderColorVariables(colorScheme: ColorScheme): string {
  const colors = COLORS[colorScheme];
  return `:root {
    color-scheme: ${colorScheme};
    --background: ${colors.background};
    --surface: ${colors.surface};
    --surface-variant: ${colors.surfaceVariant};
    --outline: ${colors.outlineVariant};
    --text: ${colors.onSurface};
    --secondary-text: ${colors.onSurfaceVariant};
    --primary: ${colors.primary};
    --on-primary: ${colors.onPrimary};
    --primary-fill: ${applyOpacity(colors.primary, OPACITY.tintFill)};
    --accent: ${colors.bloodPressure};
    --accent-fill: ${applyOpacity(colors.bloodPressure, OPACITY.tintFill)};
    --accent-border: ${applyOpacity(colors.bloodPressure, OPACITY.tintBorder)};
  }`;
}

/** The `-apple-system-body` font makes `rem` follow the text size set in iOS. */
export function renderStylesheet({ colorScheme, textScale }: PageOptions): string {
  return `
  ${renderColorVariables(colorScheme ?? 'dark')}
  @media (prefers-color-scheme: light) { ${renderColorVariables(colorScheme ?? 'light')} }
  @supports (-webkit-touch-callout: none) { html { font: -apple-system-body; } }
  * { box-sizing: border-box; margin: 0; }
  body {
    max-width: 720px; margin: auto; padding: 4px 16px 16px;
    background: var(--background); color: var(--text);
    font: ${textScale}rem/1.6 -apple-system, Roboto, system-ui, sans-serif; overflow-wrap: anywhere;
  }
  main, section, ol, .introduction { display: grid; gap: 12px; align-content: start; }
  section { padding: 16px; border: 1px solid var(--outline); border-radius: 16px; background: var(--surface); }
  h1 { font-size: min(1.5em, 36px); font-weight: 800; line-height: 1.35; }
  main { word-break: auto-phrase; line-break: strict; }
  main > h1 { padding-top: 20px; }
  h2 { font-size: min(1.125em, 32px); line-height: 1.45; }
  p { color: var(--secondary-text); }
  a { display: inline-block; padding: 12px 0; color: var(--primary); font-weight: 700; }
  svg { display: block; width: 100%; border-radius: 16px; }
  ul { padding-left: 1.2em; }
  ul ::marker { color: var(--primary); }
  ol { padding: 0; counter-reset: step; }
  ol li { display: flex; gap: 12px; }
  ol li::before {
    counter-increment: step; content: counter(step);
    flex: none; width: 36px; height: 36px; border-radius: 50%;
    background: var(--primary-fill); color: var(--primary);
    font-size: 18px; font-weight: 700; line-height: 36px; text-align: center;
  }
  footer { text-align: center; }
  .tinted { border-color: var(--accent-border); background: var(--accent-fill); }
  .figure { color: var(--accent); font-size: 44px; font-weight: 800; line-height: 1.2; }
  .figure small { color: var(--secondary-text); font-size: 16px; }
  .brand { padding-top: 20px; color: var(--primary); font-weight: 800; }
  .invitation { text-align: center; }
  .code { font-size: min(10vw, 44px); font-weight: 800; line-height: 1.2; letter-spacing: 0.06em; user-select: all; }
  .button { padding: 14px; border-radius: 12px; background: var(--surface-variant); color: var(--text); text-align: center; text-decoration: none; }
  .button.primary { background: var(--primary); color: var(--on-primary); }
  .caption { font-size: 0.8125em; }`;
}
