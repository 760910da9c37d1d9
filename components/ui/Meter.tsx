import { View } from 'react-native';

type MeterProps = { label: string; fraction: number };

export const Meter = ({ label, fraction }: MeterProps) => {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-pressed"
    >
      <View className="h-1 rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
};
