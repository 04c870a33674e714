import { GROUP_ICONS, type GroupInput } from '@gwiji/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { GroupAvatar } from './GroupAvatar';

/** The `icon` field of the surrounding form. */
export function GroupIconField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useController<GroupInput, 'icon'>({ name: 'icon' }).field;

  return (
    <View style={styles.field}>
      <ThemedText variant="detail" color="textSecondary">
        {t('groups.form.icon')}
      </ThemedText>
      <View role="radiogroup" aria-label={t('groups.form.icon')} style={styles.options}>
        {GROUP_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`groups.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={styles.option}
          >
            <View style={[styles.ring, icon === value && styles.selectedRing]}>
              <GroupAvatar icon={icon} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  option: { width: '20%', alignItems: 'center' },
  ring: { padding: 2, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: colors.background },
  selectedRing: { borderColor: colors.accentText },
}));
