import { moodChart } from '@/components/diary/MoodTrend';
import { describeRegimen } from '@/components/medications/MedicineRow';
import type { TrendChartProps } from '@/components/ui/TrendChart';
import { isFinished } from '@/domain/medication';
import type { CheckupType } from '@/domain/questionnaire';
import { isWritten, type PlanStep, planSteps } from '@/domain/safetyPlan';
import { type SummaryPart, summaryParts } from '@/domain/summary';
import type { Summary } from '@/hooks/useSummary';
import type { Words } from '@/hooks/useWords';

type Line = { name: string; text: string };

/** A visit summary in words. The preview and the printed page both show exactly this. */
export type SummarySheet = {
  language: string;
  title: string;
  subtitle: string;
  sections: { title: string; chart?: TrendChartProps; lines: Line[]; note?: string }[];
  disclaimer: string;
};

type Choices = {
  name: string;
  parts: SummaryPart[];
  titleOf: (type: CheckupType) => string;
  centerContacts: PlanStep['contacts'];
};

const joined = (...lines: (string | false | undefined)[]) => lines.filter(Boolean).join('\n');

export const writeSheet = (
  words: Words,
  summary: Summary,
  { name, parts, titleOf, centerContacts }: Choices
): SummarySheet => {
  const { t, own, date } = words;
  const { period, plan } = summary;

  const linesOf: Record<SummaryPart, Line[]> = {
    mood: [],
    checkups: summary.checkups.map(({ type, latest, earlier }) => ({
      name: titleOf(type),
      text: joined(
        ...latest.map(
          (result) => `${date(result.takenAt)}: ${result.score} / ${result.maxScore}, ${own(result.bandLabel)}`
        ),
        earlier > 0 && t('summary.earlier', { count: earlier })
      )
    })),
    medicines: summary.medicines.map(({ medicine, taken, due, asNeeded }) => ({
      name: medicine.name,
      text: joined(
        describeRegimen(words, medicine.regimen),
        due > 0 && t('medications.taken', { taken, due }),
        asNeeded > 0 && t('summary.asNeeded', { count: asNeeded }),
        isFinished(medicine, period.to) && t('summary.noLongerTaken')
      )
    })),
    plan: (Object.values(plan).some(isWritten) ? planSteps : []).flatMap((id) => {
      const contacts = [...(id === 'professionals' ? centerContacts : []), ...(plan[id]?.contacts ?? [])];
      // Run together, so that a plan of many short lines still fits the page.
      const text = joined(
        plan[id]?.text.replace(/\s*\n\s*/g, ' · '),
        contacts.map((each) => `${each.name} ${each.phone}`).join(' · ')
      );
      return text ? { name: t(`plan.steps.${id}.title`), text } : [];
    })
  };

  return {
    language: words.language,
    title: t('places.Summary.title'),
    subtitle: `${name} · ${date(period.from)} – ${date(period.to)}`,
    disclaimer: `${t('summary.selfReported')} ${t('legal.summary')}`,
    sections: summaryParts
      .filter((part) => parts.includes(part))
      .map((part) => ({
        title: t(`summary.parts.${part}`),
        lines: linesOf[part],
        chart: part === 'mood' ? moodChart(words, summary.mood, period) : undefined,
        note: part !== 'mood' && linesOf[part].length === 0 ? t('summary.nothing') : undefined
      }))
  };
};
