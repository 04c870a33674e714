import {
  DISCIPLINES,
  formatInteger,
  getRegulatedDisciplines,
  MAX_BIO_LENGTH,
  type Discipline,
} from '@gwiji/domain';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProfileFormValues } from '../../lib/profile/profileForm';
import { ChipGroup, ChoiceChip } from '../common/ChoiceChip';
import { ErrorMessage } from '../common/ErrorMessage';
import { FormTextField } from '../common/FormTextField';
import { RowGroup } from '../common/SurfaceCard';
import { SwitchRow } from '../common/SwitchRow';
import { ThemedText } from '../common/ThemedText';
import { UploadField } from './UploadField';

function BioField() {
  const { t } = useTranslation();
  const bio = useWatch<ProfileFormValues, 'bio'>({ name: 'bio' });
  return (
    <FormTextField
      name="bio"
      label={t('profile.bio')}
      placeholder={t('profile.bioPlaceholder')}
      multiline
      hint={
        <ThemedText variant="caption" color="textSecondary" align="right">
          {formatInteger(bio.length)} / {formatInteger(MAX_BIO_LENGTH)}
        </ThemedText>
      }
    />
  );
}

function DisciplineFields() {
  const { t } = useTranslation();
  const {
    field: { value: disciplines, onChange: setDisciplines },
    fieldState,
  } = useController<ProfileFormValues, 'disciplines'>({ name: 'disciplines' });
  const { value: isRegulated, onChange: setIsRegulated } = useController<ProfileFormValues, 'regulated'>({
    name: 'regulated',
  }).field;
  const hasRegulatedDiscipline = getRegulatedDisciplines(disciplines).length > 0;

  function toggleDiscipline(discipline: Discipline): void {
    setDisciplines(
      disciplines.includes(discipline)
        ? disciplines.filter((selected) => selected !== discipline)
        : [...disciplines, discipline],
    );
  }

  return (
    <>
      <View>
        <ThemedText variant="detail" color="textSecondary">
          {t('profile.disciplinesLabel')}
        </ThemedText>
        <ErrorMessage error={fieldState.error?.message} />
        <ChipGroup>
          {DISCIPLINES.map((discipline) => (
            <ChoiceChip
              key={discipline}
              role="checkbox"
              label={t(`profile.disciplines.${discipline}`)}
              isSelected={disciplines.includes(discipline)}
              onPress={() => toggleDiscipline(discipline)}
            />
          ))}
        </ChipGroup>
      </View>
      <RowGroup>
        <SwitchRow
          title={t('profile.regulated')}
          detail={hasRegulatedDiscipline ? t('profile.regulatedForced') : t('profile.regulatedHint')}
          isOn={isRegulated || hasRegulatedDiscipline}
          isDisabled={hasRegulatedDiscipline}
          onChange={setIsRegulated}
        />
      </RowGroup>
    </>
  );
}

export function AboutStep() {
  const { t } = useTranslation();
  return (
    <>
      <UploadField name="photoUrl" kind="photo" label={t('profile.photo')} />
      <FormTextField
        name="displayName"
        label={t('profile.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <BioField />
      <DisciplineFields />
    </>
  );
}
