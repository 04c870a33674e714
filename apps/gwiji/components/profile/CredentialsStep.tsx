import { CREDENTIAL_COUNT } from '@gwiji/domain';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { EMPTY_CREDENTIAL, type ProfileFormValues } from '../../lib/profile/profileForm';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { FormTextField } from '../common/FormTextField';
import { IconAction } from '../common/IconAction';
import { SectionHeading } from '../common/SectionHeading';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedButton } from '../common/ThemedButton';
import { TintedBanner } from '../common/TintedBanner';
import { UploadField } from './UploadField';

export function CredentialsStep() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<ProfileFormValues, 'credentials'>({ name: 'credentials' });
  const [indexToRemove, setIndexToRemove] = useState<number | null>(null);

  function removeCredential(index: number): void {
    remove(index);
    setIndexToRemove(null);
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <SurfaceCard key={id} style={styles.card}>
          <View style={styles.cardHeader}>
            <SectionHeading title={t('profile.credential.heading', { number: index + 1 })} />
            {fields.length > CREDENTIAL_COUNT.min && (
              <View style={styles.removeAction}>
                <IconAction
                  icon="trash-can-outline"
                  label={t('profile.credential.remove', { number: index + 1 })}
                  onPress={() => setIndexToRemove(index)}
                />
              </View>
            )}
          </View>
          <FormTextField
            name={`credentials.${index}.title`}
            label={t('profile.credential.title')}
            autoCapitalize="words"
          />
          <FormTextField
            name={`credentials.${index}.institution`}
            label={t('profile.credential.institution')}
            autoCapitalize="words"
          />
          <FormTextField
            name={`credentials.${index}.year`}
            label={t('profile.credential.year')}
            inputMode="numeric"
          />
          <UploadField
            name={`credentials.${index}.documentUrl`}
            kind="document"
            label={t('profile.credential.document')}
          />
        </SurfaceCard>
      ))}
      <ThemedButton
        variant="secondary"
        icon="plus"
        label={
          fields.length < CREDENTIAL_COUNT.max
            ? t('profile.credential.add')
            : t('profile.credential.limitReached')
        }
        isDisabled={fields.length >= CREDENTIAL_COUNT.max}
        onPress={() => append(EMPTY_CREDENTIAL)}
      />
      <SectionHeading title={t('profile.identity.heading')} />
      <UploadField name="identityDocumentUrl" kind="document" label={t('profile.identity.document')} />
      <TintedBanner icon="lock-outline" color="textSecondary">
        {t('profile.identity.privacy')}
      </TintedBanner>
      {indexToRemove !== null && (
        <ConfirmationSheet
          title={t('profile.credential.remove', { number: indexToRemove + 1 })}
          body={t('profile.credential.removeBody')}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={() => removeCredential(indexToRemove)}
          onDismiss={() => setIndexToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  cardHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  removeAction: { margin: -GAP },
});
