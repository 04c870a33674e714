import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFinishedCalls } from '../../hooks/calls/useCalls';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { LoadPlaceholder } from '../common/LoadPlaceholder';
import { SectionHeading } from '../common/SectionHeading';
import { RowGroup } from '../common/SurfaceCard';
import { ThemedButton } from '../common/ThemedButton';
import { CallRow } from './CallRow';

export function EarnedCallsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calls = useFinishedCalls('recent');

  return (
    <>
      <SectionHeading title={t('calls.history.title')} />
      {calls.items ? (
        <RowGroup>
          {calls.items.map((call) => (
            <CallRow key={call.id} call={call} showsDay />
          ))}
          {calls.items.length === 0 && (
            <ListRow
              title={t('calls.history.emptyTitle')}
              detail={t('calls.history.emptyBody')}
              leading={<IconCircle icon="video-outline" color="info" />}
            />
          )}
          {calls.hasMore && (
            <ThemedButton
              variant="text"
              label={t('calls.history.seeAll')}
              onPress={() => navigation.navigate('CallHistory')}
            />
          )}
        </RowGroup>
      ) : (
        <LoadPlaceholder layout="rows" loadState={calls} />
      )}
    </>
  );
}
