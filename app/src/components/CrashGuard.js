// Keeps a crash inside the part that it wraps, and offers a way on.

import { Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from '../i18n';
import ActionButton from './ActionButton';
import Notice from './Notice';
import Placard, { Loading } from './Placard';

function CrashedScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Placard
      icon="alert-circle-outline"
      title={t('common.crashed')}
      detail={t('common.recordsSafe')}
    >
      <ActionButton onPress={() => resetErrorBoundary()}>{t('common.tryAgain')}</ActionButton>
    </Placard>
  );
}

function CrashedPart({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Notice tint="error" actionLabel={t('common.tryAgain')} onPress={() => resetErrorBoundary()}>
      {t('common.crashed')}
    </Notice>
  );
}

// `part` is for a piece of a screen, such as a card beside the four buttons.
export default function CrashGuard({ part, children }) {
  return (
    <ErrorBoundary FallbackComponent={part ? CrashedPart : CrashedScreen}>
      <Suspense fallback={part ? null : <Loading />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
