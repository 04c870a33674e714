import type { PayoutDestination } from '@gwiji/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDestination } from '../../lib/wallet/descriptions';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { WideWindowOnly } from '../common/WideWindowOnly';
import { PAYOUT_KIND_APPEARANCE } from './appearance';

interface DestinationRowProps {
  destination: PayoutDestination & { label?: string };
  trailing?: ReactNode;
}

export function DestinationRow({ destination, trailing }: DestinationRowProps) {
  const { t } = useTranslation();
  const { kind, holderName, label } = destination;
  return (
    <ListRow
      title={formatDestination(destination, t)}
      detail={label ? `${holderName} · ${label}` : holderName}
      leading={
        <WideWindowOnly>
          <IconCircle {...PAYOUT_KIND_APPEARANCE[kind]} />
        </WideWindowOnly>
      }
      trailing={trailing}
    />
  );
}
