import { BANKS, MOBILE_NETWORKS, PAYOUT_NETWORK_NAMES, type PayoutNetwork } from '@gwiji/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup, ChoiceChip } from '../common/ChoiceChip';
import { ErrorMessage } from '../common/ErrorMessage';
import { ThemedText } from '../common/ThemedText';

const NETWORKS_BY_KIND = { mobileMoney: MOBILE_NETWORKS, bank: BANKS };

/** Selects the field `network` of the surrounding FormProvider. */
export function NetworkField({ kind }: { kind: keyof typeof NETWORKS_BY_KIND }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'network' });
  const label = t(`wallet.methods.network.${kind}`);

  function selectNetwork(network: PayoutNetwork): void {
    field.onChange(network);
    // Marks the field as touched, which ends the preselection from the number.
    field.onBlur();
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <ThemedText variant="detail" color="textSecondary">
        {label}
      </ThemedText>
      <ChipGroup>
        {NETWORKS_BY_KIND[kind].map((network) => (
          <ChoiceChip
            key={network}
            role="radio"
            label={PAYOUT_NETWORK_NAMES[network]}
            isSelected={network === field.value}
            onPress={() => selectNetwork(network)}
          />
        ))}
      </ChipGroup>
      <ErrorMessage error={fieldState.error?.message} />
    </View>
  );
}
