import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import { getNameColor, getNameInitials } from '../../lib/avatars';
import { TintedCircle } from './IconCircle';
import { ThemedText } from './ThemedText';

interface UserAvatarProps {
  name: string;
  /** Object path of the photo. Initials show until it has loaded. */
  photoUrl: string | null;
  size?: number;
}

export function UserAvatar({ name, photoUrl, size = 44 }: UserAvatarProps) {
  const uri = useMediaUri(photoUrl);
  const color = getNameColor(name);
  return (
    <TintedCircle color={color} size={size}>
      <ThemedText
        variant="subtitle"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getNameInitials(name)}
      </ThemedText>
      {uri && (
        <Image source={uri} cachePolicy="memory" accessibilityLabel={name} style={StyleSheet.absoluteFill} />
      )}
    </TintedCircle>
  );
}
