import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { dataUrl, type Picture } from '@/domain/periodical';

type IllustrationProps = { picture: Picture | null | undefined; alt: string };

/** Without its picture, it shows the description. */
export const Illustration = ({ picture, alt }: IllustrationProps) =>
  picture ? (
    <View className="w-full overflow-hidden rounded-xl" style={{ aspectRatio: picture.width / picture.height }}>
      <Image
        accessible
        source={dataUrl(picture)}
        cachePolicy="memory"
        accessibilityLabel={alt}
        style={StyleSheet.absoluteFill}
      />
    </View>
  ) : (
    <View className="w-full items-center gap-2 rounded-xl bg-card p-6">
      <Icon name="image-outline" />
      <Text kind="detail" className="text-center">
        {alt}
      </Text>
    </View>
  );
