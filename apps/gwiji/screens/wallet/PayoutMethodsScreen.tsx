import { MAX_PAYOUT_METHOD_COUNT, type PayoutMethod } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadPlaceholder } from '../../components/common/LoadPlaceholder';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StateMessage } from '../../components/common/StateMessage';
import { RowGroup } from '../../components/common/SurfaceCard';
import { ThemedButton } from '../../components/common/ThemedButton';
import { ThemedIcon } from '../../components/common/ThemedIcon';
import { TintedBanner } from '../../components/common/TintedBanner';
import { BackBar } from '../../components/common/TitleBar';
import { Touchable } from '../../components/common/Touchable';
import { DestinationRow } from '../../components/wallet/DestinationRow';
import { PayoutMethodSheet } from '../../components/wallet/PayoutMethodSheet';
import { usePayoutMethods } from '../../hooks/wallet/usePayoutMethods';
import type { ScreenProps } from '../../navigation/routes';

export function PayoutMethodsScreen({ navigation }: ScreenProps<'PayoutMethods'>) {
  const { t } = useTranslation();
  const { items: methods, ...loadState } = usePayoutMethods();
  const [editedMethod, setEditedMethod] = useState<PayoutMethod | null>(null);
  const isFull = methods?.length === MAX_PAYOUT_METHOD_COUNT;

  return (
    <ScreenFrame>
      <BackBar title={t('wallet.methods.title')} />
      <ScrollContent
        footer={
          isFull ? (
            <TintedBanner icon="information-outline" color="textSecondary">
              {t('errors.tooManyPayoutMethods')}
            </TintedBanner>
          ) : (
            <ThemedButton
              icon="plus"
              label={t('wallet.methods.add')}
              onPress={() => navigation.navigate('AddPayoutMethod', { isForWithdrawal: false })}
            />
          )
        }
      >
        {!methods && <LoadPlaceholder layout="rows" loadState={loadState} />}
        {methods?.length === 0 && (
          <StateMessage
            icon="bank-outline"
            title={t('wallet.methods.emptyTitle')}
            body={t('wallet.methods.emptyBody')}
          />
        )}
        {methods && methods.length > 0 && (
          <RowGroup>
            {methods.map((method) => (
              <Touchable key={method.id} onPress={() => setEditedMethod(method)}>
                <DestinationRow
                  destination={method}
                  trailing={<ThemedIcon name="chevron-right" size={20} />}
                />
              </Touchable>
            ))}
          </RowGroup>
        )}
      </ScrollContent>
      {editedMethod && <PayoutMethodSheet method={editedMethod} onDismiss={() => setEditedMethod(null)} />}
    </ScreenFrame>
  );
}
