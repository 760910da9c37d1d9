import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import { hasOrHadCase } from '@/domain/account';
import { useProfile } from '@/hooks/useRuntime';

/** Each part of the app looks the same wherever it is offered. */
const PLACES = {
  Diary: { icon: 'notebook-outline', tone: 'accent' },
  Checkup: { icon: 'clipboard-check-outline', tone: 'calm' },
  Challenge: { icon: 'sprout-outline', tone: 'warm' },
  Periodicals: { icon: 'book-open-page-variant-outline', tone: 'caution' },
  Counseling: { icon: 'forum-outline', tone: 'accent' },
  Medications: { icon: 'pill', tone: 'calm' },
  SafetyPlan: { icon: 'shield-check-outline', tone: 'warm' },
  Summary: { icon: 'file-document-outline', tone: 'calm' },
  Reminders: { icon: 'bell-outline', tone: 'muted' },
  Contact: { icon: 'map-marker-outline', tone: 'muted' },
  Disclaimer: { icon: 'information-outline', tone: 'muted' },
  Privacy: { icon: 'eye-off-outline', tone: 'muted' },
  Account: { icon: 'account-outline', tone: 'muted' }
} satisfies Record<string, { icon: Glyph; tone: Tone }>;

/** Those of the named places that apply to this person. */
export const usePlaces = <Name extends keyof typeof PLACES>(names: readonly Name[]) => {
  const hasMedications = hasOrHadCase(useProfile());
  return names
    .filter((name) => name !== 'Medications' || hasMedications)
    .map((name) => ({ name, icon: PLACES[name].icon, tone: PLACES[name].tone }));
};
