import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { SampleFileError } from '@/core/sample-file';

interface SampleErrorNoticeProps {
  title: string;
  error: Error;
  onRetry(): unknown;
}

/** Says why a sample file could not be read, with a retry where one can help. */
export function SampleErrorNotice({ title, error, onRetry }: SampleErrorNoticeProps) {
  const { t } = useTranslation();
  const isSampleFileError = error instanceof SampleFileError;
  return (
    <Notice
      title={title}
      message={t(isSampleFileError ? `charts.sampleFile.${error.reason}` : 'common.errors.load')}
      action={isSampleFileError ? undefined : { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
