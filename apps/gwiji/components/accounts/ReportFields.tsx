import { REPORT_CATEGORIES, type ReportContent } from '@gwiji/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorMessage } from '../common/ErrorMessage';
import { FormTextField } from '../common/FormTextField';
import { ListRow } from '../common/ListRow';
import { RadioIndicator } from '../common/OptionSheet';
import { RowGroup } from '../common/SurfaceCard';
import { Touchable } from '../common/Touchable';

export function ReportFields() {
  const { t } = useTranslation();
  const {
    field: { value: selectedCategory, onChange: selectCategory },
    fieldState,
  } = useController<ReportContent, 'category'>({ name: 'category', rules: { deps: 'details' } });

  return (
    <>
      <View role="radiogroup">
        <RowGroup>
          {REPORT_CATEGORIES.map((category) => (
            <Touchable
              key={category}
              role="radio"
              aria-checked={category === selectedCategory}
              onPress={() => selectCategory(category)}
            >
              <ListRow
                title={t(`accounts.report.categories.${category}`)}
                titleVariant="body"
                trailing={<RadioIndicator isSelected={category === selectedCategory} />}
              />
            </Touchable>
          ))}
        </RowGroup>
      </View>
      <ErrorMessage error={fieldState.error?.message} />
      <FormTextField name="details" label={t('accounts.report.details')} multiline />
    </>
  );
}
