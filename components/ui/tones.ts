export type Tone = 'accent' | 'warm' | 'caution' | 'danger' | 'calm' | 'muted';
export type Ink = Tone | 'ink' | 'page';

// Spelled out, since Tailwind builds only the classes that it finds whole.
export const inkClass: Record<Ink, string> = {
  ink: 'text-ink',
  page: 'text-page',
  muted: 'text-muted',
  accent: 'text-accent',
  warm: 'text-warm',
  caution: 'text-caution',
  danger: 'text-danger',
  calm: 'text-calm'
};

/** The signature of the look: a colour at 15% as fill and 30% as border. */
export const tintClass: Record<Tone, string> = {
  accent: 'border border-accent/30 bg-accent/15',
  warm: 'border border-warm/30 bg-warm/15',
  caution: 'border border-caution/30 bg-caution/15',
  danger: 'border border-danger/30 bg-danger/15',
  calm: 'border border-calm/30 bg-calm/15',
  muted: 'border border-muted/30 bg-muted/15'
};

export const solidClass: Record<Tone, string> = {
  accent: 'bg-accent',
  warm: 'bg-warm',
  caution: 'bg-caution',
  danger: 'bg-danger',
  calm: 'bg-calm',
  muted: 'bg-muted'
};
