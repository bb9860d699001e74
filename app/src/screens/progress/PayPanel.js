// The pay estimate for this pay month, always with its working.

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatYen } from '@andon/core/figures';
import { estimatePay } from '@andon/core/progress/pay';
import IconTap from '../../components/IconTap';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import Text, { Caption } from '../../components/Text';
import { formatPeriod, useTranslation } from '../../i18n';
import { useProfile } from '../../stores/profileStore';

export default function PayPanel({ month }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const terms = useProfile();
  const pay = estimatePay(month.revenueYen, terms);
  const figures = {
    revenue: formatYen(pay.revenueYen),
    basis: formatYen(pay.basisYen),
    base: formatYen(pay.baseYen),
    rated: formatYen(pay.ratedYen),
    threshold: formatYen(terms.payThresholdYen),
    short: formatYen(pay.shortYen),
    rate: pay.ratePct,
  };

  return (
    <Panel
      icon="wallet"
      title={t('progress.payEstimate')}
      aside={
        <IconTap
          icon="tune"
          label={t('common.screens.Pay')}
          onPress={() => navigation.navigate('Pay')}
        />
      }
    >
      <View>
        <Caption>{formatPeriod(month)}</Caption>
        <Text variant="displaySmall" figures>
          {formatYen(pay.payYen)}
        </Text>
        {terms.payBeforeTax && <Text>{t('progress.beforeTaxWorking', figures)}</Text>}
        <Text>
          {t(
            terms.payThresholdKind === 'base_plus'
              ? 'progress.baseWorking'
              : 'progress.rateWorking',
            figures,
          )}
        </Text>
      </View>
      {pay.shortYen > 0 && (
        <Notice icon="stairs-up">{t('progress.belowThreshold', figures)}</Notice>
      )}
      <Caption>{t('progress.onlyEstimate')}</Caption>
    </Panel>
  );
}
