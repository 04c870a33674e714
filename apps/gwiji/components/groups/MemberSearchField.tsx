import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { FONT_FAMILIES, GAP, MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../hooks/common/useTheme';
import { IconAction } from '../common/IconAction';
import { ThemedIcon } from '../common/ThemedIcon';

export function MemberSearchField({ text, onChange }: { text: string; onChange(text: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.box}>
      <ThemedIcon name="magnify" />
      <TextInput
        aria-label={t('groups.members.search')}
        placeholder={t('groups.members.search')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentText}
        value={text}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconAction icon="close" label={t('groups.members.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: GAP,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
}));
