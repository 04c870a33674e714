import { formatTzs, type JoinRequest } from '@gwiji/domain';

/** Formats what the students get back (`gross`) and what leaves the wallet (`net`) when `requests` are refunded. */
export function formatRefundTotals(requests: JoinRequest[]): { gross: string; net: string } {
  return {
    gross: formatTzs(requests.reduce((sum, { priceTzs }) => sum + priceTzs, 0)),
    net: formatTzs(requests.reduce((sum, { netTzs }) => sum + netTzs, 0)),
  };
}
