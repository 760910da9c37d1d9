import { type ReactNode, useState } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Filter } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { TrendChart } from '@/components/ui/TrendChart';
import type { CheckupType } from '@/domain/questionnaire';
import { changeBetween, type CheckupResult, crisisAnswer } from '@/domain/scoring';
import { useCheckupLookup } from '@/hooks/useCheckups';
import { useWords } from '@/hooks/useWords';

const CHARTED = 20;

type ResultHistoryProps = {
  /** Latest first. */
  results: (CheckupResult & { id: string })[];
  initialType?: CheckupType;
  header?: ReactNode;
  empty: ReactNode;
  /** Without it this is a counselor's view, where a row shows any self-harm answer instead of opening. */
  onOpen?: (id: string) => void;
};

export const ResultHistory = ({ results, initialType, header, empty, onOpen }: ResultHistoryProps) => {
  const { t, own, date, moment } = useWords();
  const lookUp = useCheckupLookup();
  const [chosen, setChosen] = useState(initialType);
  const types = [...new Set(results.map(({ questionnaireId }) => questionnaireId))];
  const type = types.find((each) => each === chosen) ?? types[0];
  const ofType = results.filter(({ questionnaireId }) => questionnaireId === type);
  const [latest, previous] = ofType;
  if (!type || !latest) return empty;

  const { questionnaire } = lookUp(type);
  const charted = ofType.slice(0, CHARTED).reverse();
  const change = previous && changeBetween(previous, latest, questionnaire?.clearChange ?? null);
  const summary = [
    t('checkups.latest', { score: latest.score, max: latest.maxScore }),
    previous && t('checkups.previous', { score: previous.score }),
    change && t(`checkups.change.${change}`)
  ];

  const crisisBadge = (result: CheckupResult) => {
    const answer = crisisAnswer(result, questionnaire);
    return (
      <Badge tone="danger" label={t('sharing.selfHarm', { answer: answer ? own(answer) : t('sharing.aboveZero') })} />
    );
  };

  return (
    <List
      items={ofType}
      empty={null}
      header={
        <>
          {header}
          <Filter
            label={t('tabs.Checkup')}
            options={types}
            nameOf={(each) => lookUp(each).title}
            value={type}
            onChange={setChosen}
          />
          <Card>
            <TrendChart
              series={{
                values: charted.map(({ score }) => score),
                min: 0,
                max: Math.max(...charted.map(({ maxScore }) => maxScore))
              }}
              from={date((charted[0] ?? latest).takenAt)}
              to={date(latest.takenAt)}
              summary={summary.filter(Boolean).join(' ')}
            />
          </Card>
        </>
      }
      row={(result) => (
        <Row
          title={`${result.score} · ${own(result.bandLabel)}`}
          detail={moment(result.takenAt)}
          onPress={onOpen && (() => onOpen(result.id))}
        >
          {!onOpen && result.crisis && crisisBadge(result)}
        </Row>
      )}
    />
  );
};
