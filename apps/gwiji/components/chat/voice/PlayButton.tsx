import { useTranslation } from 'react-i18next';
import { RoundButton } from '../RoundButton';

export const PLAY_BUTTON_SIZE = 38;

export function PlayButton({ isPlaying, onPress }: { isPlaying: boolean; onPress(): unknown }) {
  const { t } = useTranslation();
  const action = isPlaying ? 'pause' : 'play';
  return (
    <RoundButton icon={action} label={t(`chat.voice.${action}`)} size={PLAY_BUTTON_SIZE} onPress={onPress} />
  );
}
