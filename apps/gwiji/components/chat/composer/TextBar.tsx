import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { FONT_FAMILIES, GUTTER } from '../../../constants/theme';
import type { ComposerState } from '../../../hooks/chat/useComposer';
import { createThemedStyles, useColors } from '../../../hooks/common/useTheme';
import { IconAction } from '../../common/IconAction';
import { ComposerBar } from './ComposerBar';
import type { ComposerSheetName } from './ComposerSheet';

const ZERO_WIDTH_SPACE = '\u200B';

interface TextBarProps {
  composer: ComposerState;
  placeholder: string;
  onOpenSheet(name: ComposerSheetName): void;
}

export function TextBar({ composer, placeholder, onOpenSheet }: TextBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const { text, attachment, replyTo, isAnnouncement } = composer.draft;
  const label = attachment ? t('chat.composer.caption') : placeholder;

  useEffect(() => {
    if (replyTo || isAnnouncement) inputRef.current?.focus();
  }, [replyTo, isAnnouncement]);

  return (
    <ComposerBar alignItems="flex-end">
      <IconAction icon="plus" label={t('chat.composer.attach')} onPress={() => onOpenSheet('attach')} />
      <View style={[styles.field, text !== '' && styles.wideField]}>
        {/* This hidden copy sizes the field to its text, whether typed, restored or inserted. */}
        <Text
          aria-hidden
          numberOfLines={5}
          textBreakStrategy="simple"
          style={[styles.text, styles.hiddenText]}
        >
          {text + ZERO_WIDTH_SPACE}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accentText}
          multiline
          value={text}
          onChangeText={composer.changeText}
          style={[StyleSheet.absoluteFill, styles.text, styles.input]}
        />
      </View>
      {text === '' && (
        <IconAction
          icon={composer.isPickerDenied('cameraPhoto') ? 'camera-off-outline' : 'camera-outline'}
          label={t('chat.composer.openCamera')}
          onPress={() => composer.pickMedia('cameraPhoto')}
        />
      )}
    </ComposerBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { flex: 1 },
  wideField: { marginRight: GUTTER },
  text: {
    paddingHorizontal: 0,
    paddingTop: 13,
    paddingBottom: 13,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    lineHeight: 22,
  },
  hiddenText: { opacity: 0 },
  input: { outlineWidth: 0, outlineStyle: 'solid', color: colors.textPrimary },
}));
