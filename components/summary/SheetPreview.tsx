import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TrendChart } from '@/components/ui/TrendChart';

import type { SummarySheet } from './sheet';

type SheetPreviewProps = { sheet: SummarySheet };

export const SheetPreview = ({ sheet }: SheetPreviewProps) => (
  <Card>
    <Text kind="detail">{sheet.subtitle}</Text>
    {sheet.sections.map(({ title, chart, lines, note }) => (
      <View key={title} className="gap-2 border-t border-pressed pt-3">
        <Text kind="heading" role="heading" aria-level={3}>
          {title}
        </Text>
        {chart && <TrendChart {...chart} />}
        {note && <Text ink="muted">{note}</Text>}
        {lines.map(({ name, text }, index) => (
          <View key={index}>
            <Text kind="strong">{name}</Text>
            <Text kind="detail">{text}</Text>
          </View>
        ))}
      </View>
    ))}
    <Text kind="detail" className="border-t border-pressed pt-3">
      {sheet.disclaimer}
    </Text>
  </Card>
);
