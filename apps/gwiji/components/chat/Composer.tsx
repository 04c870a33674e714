import type { ChatPath } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { FONT_FAMILIES, GAP, GUTTER, MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { useComposer } from '../../hooks/chat/useComposer';
import { createThemedStyles, useColors } from '../../hooks/common/useTheme';
import { ErrorMessage } from '../common/ErrorMessage';
import { ThemedIcon } from '../common/ThemedIcon';
import { Touchable } from '../common/Touchable';

export function Composer({ chatPath, placeholder }: { chatPath: ChatPath; placeholder: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { text, setText, canSend, error, sendText } = useComposer(chatPath);

  return (
    <View style={styles.container}>
      <ErrorMessage error={error} />
      <View style={styles.row}>
        <TextInput
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accentText}
          multiline
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <Touchable
          aria-label={t('chat.send')}
          disabled={!canSend}
          onPress={sendText}
          style={[styles.sendButton, !canSend && styles.disabledSendButton]}
        >
          <ThemedIcon name="send" color={canSend ? 'onAccentFill' : 'textSecondary'} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 6, paddingHorizontal: GUTTER, paddingBottom: GAP },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: 18,
    paddingVertical: 13,
    borderRadius: MIN_TOUCH_SIZE / 2,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surfaceRaised,
    color: colors.textPrimary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  sendButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
  disabledSendButton: { backgroundColor: colors.surfaceRaised },
}));
