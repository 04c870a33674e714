import { formatTzs } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePublicProfile } from '../../hooks/profile/useExpertData';
import { useRateSummaries } from '../../hooks/profile/useRateSummaries';
import { useScheduleSummary } from '../../hooks/profile/useScheduleSummary';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';
import { RowGroup } from '../common/SurfaceCard';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

/** What a student can buy from the expert, and when. */
export function PublicOffers() {
  const { t } = useTranslation();
  const rateSummaries = useRateSummaries();
  const scheduleSummary = {
    icon: 'calendar-clock-outline',
    title: t('availability.title'),
    value: useScheduleSummary(),
  } as const;
  const groups = usePublicProfile().document?.groups ?? [];

  return (
    <>
      <SectionHeading title={t('profile.preview.rates')} />
      <RowGroup>
        {[...rateSummaries, scheduleSummary].map(({ icon, title, value }) => (
          <ListRow
            key={icon}
            title={title}
            titleVariant="body"
            leading={<ThemedIcon name={icon} />}
            trailing={
              <ThemedText variant="detailStrong" align="right" style={styles.value}>
                {value}
              </ThemedText>
            }
          />
        ))}
      </RowGroup>
      {groups.length > 0 && (
        <>
          <SectionHeading title={t('profile.preview.groups')} />
          <RowGroup>
            {groups.map(({ id, name, subject, monthlyPriceTzs }) => (
              <ListRow
                key={id}
                title={name}
                detail={`${subject} · ${t('profile.preview.amountPerMonth', { amount: formatTzs(monthlyPriceTzs) })}`}
                leading={<IconCircle icon="account-group-outline" color="info" />}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '45%' } });
