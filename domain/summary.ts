import { grouped } from '../utils/lists';
import type { DiaryEntry } from './diary';
import { type DoseBook, dosesIn, tally } from './doses';
import { moodTrend } from './lookingBack';
import { isFinished } from './medication';
import { type CheckupResult, latestFirst } from './scoring';
import { dateAt, isWithin, type Period } from './time';

export const summaryParts = ['mood', 'checkups', 'medicines', 'plan'] as const;
export type SummaryPart = (typeof summaryParts)[number];

// With all eight checkups taken often, more than this would push the summary past two pages.
const RESULTS_SHOWN = 3;

type Sources = { entries: DiaryEntry[]; results: CheckupResult[]; book: DoseBook };

/** The figures of a visit summary. No diary text passes through here. */
export const summarise = ({ entries, results, book }: Sources, period: Period, now: number) => {
  const taken = latestFirst(results).filter(({ takenAt }) => isWithin(dateAt(takenAt), period));
  const doses = grouped(dosesIn(book, period), ({ medicine }) => medicine.id);

  return {
    mood: moodTrend(entries, period),
    checkups: [...grouped(taken, ({ questionnaireId }) => questionnaireId)].map(([type, all]) => ({
      type,
      latest: all.slice(0, RESULTS_SHOWN),
      earlier: Math.max(0, all.length - RESULTS_SHOWN)
    })),
    medicines: book.medicines
      .filter((medicine) => doses.has(medicine.id) || !isFinished(medicine, period.to))
      .map((medicine) => ({ medicine, ...tally(doses.get(medicine.id) ?? [], now) }))
  };
};
