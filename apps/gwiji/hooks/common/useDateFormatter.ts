import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatter } from '../../lib/dates';
import { usePreference } from '../app/useRuntime';

export function useDateFormatter() {
  const { t } = useTranslation();
  const [locale] = usePreference('locale');
  return useMemo(() => createDateFormatter(locale, t), [locale, t]);
}
