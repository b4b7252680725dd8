/** The text and fill color keys of each status tone. */
export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'raisedSurface' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  solid: { foreground: 'onAccent', background: 'accent' },
};
