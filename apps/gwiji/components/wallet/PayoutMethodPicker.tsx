import { MAX_PAYOUT_METHOD_COUNT, type PayoutMethod } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { RadioIndicator } from '../common/OptionSheet';
import { RowGroup } from '../common/SurfaceCard';
import { ThemedIcon } from '../common/ThemedIcon';
import { Touchable } from '../common/Touchable';
import { DestinationRow } from './DestinationRow';

interface PayoutMethodPickerProps {
  methods: PayoutMethod[];
  selectedId: string | undefined;
  onSelect(payoutMethodId: string): void;
}

export function PayoutMethodPicker({ methods, selectedId, onSelect }: PayoutMethodPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {methods.map((method) => (
        <Touchable
          key={method.id}
          role="radio"
          aria-checked={method.id === selectedId}
          onPress={() => onSelect(method.id)}
        >
          <DestinationRow
            destination={method}
            trailing={<RadioIndicator isSelected={method.id === selectedId} />}
          />
        </Touchable>
      ))}
      {methods.length < MAX_PAYOUT_METHOD_COUNT && (
        <Touchable onPress={() => navigation.navigate('AddPayoutMethod', { isForWithdrawal: true })}>
          <ListRow
            title={t('wallet.methods.add')}
            titleColor="accentText"
            leading={<ThemedIcon name="plus" color="accentText" />}
          />
        </Touchable>
      )}
    </RowGroup>
  );
}
