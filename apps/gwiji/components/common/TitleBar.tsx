import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { IconAction } from './IconAction';
import { ThemedText } from './ThemedText';

/** The header of a top-level screen. `children` are its trailing actions. */
export function TitleBar({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={[styles.bar, styles.topLevelBar]}>
      <ThemedText role="heading" variant="headline" numberOfLines={1} style={styles.topLevelTitle}>
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

/** The header of a pushed screen. `children` follow the title. */
export function BackBar({ title, onBack, children }: PropsWithChildren<{ title?: string; onBack?(): void }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconAction
        icon="arrow-left"
        color="textPrimary"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      {title ? (
        <ThemedText role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </ThemedText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  topLevelBar: { paddingLeft: GUTTER },
  topLevelTitle: { flexGrow: 1, flexShrink: 0, marginRight: 8 },
  title: { flex: 1 },
});
