import { getOccupiedSeatCount, MEMBER_CAP, type ErrorCode, type Group } from '@gwiji/domain';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGroupForm } from '../../hooks/groups/useGroupForm';
import { FormTextField } from '../common/FormTextField';
import { OnlineActionButton } from '../common/OnlineActionButton';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScrollContent } from '../common/ScrollContent';
import { ThemedText } from '../common/ThemedText';
import { TintedBanner } from '../common/TintedBanner';
import { BackBar } from '../common/TitleBar';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { PriceField } from '../profile/PriceField';
import { GroupIconField } from './GroupIconField';

interface GroupFormProps {
  /** Null for a new group. */
  group: Group | null;
  /** Disables saving and says why. */
  blocker: ErrorCode | null;
}

export function GroupForm({ group, blocker }: GroupFormProps) {
  const { t } = useTranslation();
  const { form, isDirty, isSaved, saving, saveGroup } = useGroupForm(group);
  const occupiedSeatCount = group ? getOccupiedSeatCount(group) : 0;
  const capHint =
    occupiedSeatCount > 0
      ? t('groups.form.occupancy', { seatCount: occupiedSeatCount })
      : t('groups.form.capRange', { ...MEMBER_CAP });

  return (
    <ScreenFrame>
      <BackBar title={t(group ? 'groups.edit' : 'groups.new')} />
      <ScrollContent
        footer={
          <OnlineActionButton
            label={t(group ? 'common.save' : 'groups.form.create')}
            action={saving}
            isDisabled={blocker !== null || (group !== null && !isDirty)}
            onPress={saveGroup}
          />
        }
      >
        {blocker && (
          <TintedBanner icon="information-outline" color="accentText">
            {t(`errors.${blocker}`)}
          </TintedBanner>
        )}
        <FormProvider {...form}>
          <FormTextField name="name" label={t('groups.form.name')} autoCapitalize="words" />
          <FormTextField
            name="subject"
            label={t('groups.form.subject')}
            placeholder={t('groups.form.subjectExample')}
          />
          <FormTextField
            name="description"
            label={t('groups.form.description')}
            placeholder={t('groups.form.descriptionExample')}
            multiline
          />
          <PriceField
            name="monthlyPriceTzs"
            label={t('groups.form.price')}
            suffix={t('groups.form.perMember')}
          />
          {occupiedSeatCount > 0 && (
            <TintedBanner icon="information-outline" color="info">
              {t('groups.form.priceNotice')}
            </TintedBanner>
          )}
          <FormTextField
            name="memberCap"
            label={t('groups.form.cap')}
            inputMode="numeric"
            hint={
              <ThemedText variant="detail" color="textSecondary">
                {capHint}
              </ThemedText>
            }
          />
          <GroupIconField />
        </FormProvider>
      </ScrollContent>
      <UnsavedChangesGuard isDirty={isDirty} isSaved={isSaved} />
    </ScreenFrame>
  );
}
