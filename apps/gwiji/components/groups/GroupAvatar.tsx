import type { GroupIcon } from '@gwiji/domain';
import type { ColorName } from '../../constants/theme';
import { IconCircle } from '../common/IconCircle';
import type { IconName } from '../common/ThemedIcon';

const ICON_APPEARANCE: Record<GroupIcon, { icon: IconName; color: ColorName }> = {
  study: { icon: 'school-outline', color: 'avatarViolet' },
  health: { icon: 'heart-pulse', color: 'danger' },
  science: { icon: 'flask-outline', color: 'info' },
  law: { icon: 'scale-balance', color: 'accentText' },
  engineering: { icon: 'hammer-wrench', color: 'success' },
  mathematics: { icon: 'square-root', color: 'info' },
  computing: { icon: 'laptop', color: 'accentText' },
  languages: { icon: 'translate', color: 'avatarViolet' },
  business: { icon: 'briefcase-outline', color: 'danger' },
  agriculture: { icon: 'sprout-outline', color: 'success' },
};

export function GroupAvatar({ icon, size = 44 }: { icon: GroupIcon; size?: number }) {
  return <IconCircle {...ICON_APPEARANCE[icon]} size={size} />;
}
