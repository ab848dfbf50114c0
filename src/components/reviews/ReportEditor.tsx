import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Checkmark } from '@/components/ui/Checkmark';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/contract.generated';
import { PRESET_REPORT_REASONS } from '@/constants/reportReasons';
import { useSingleFieldForm } from '@/hooks/forms/useSingleFieldForm';
import { showToast } from '@/services/toast';
import { useReportReviewMutation } from '@/store/api/reviewsApi';
import { getErrorMessage } from '@/utils/errors/errorMessages';
import { ReasonForm } from '@/utils/forms/moderationForms';

const REASON_OPTIONS = [...PRESET_REPORT_REASONS, 'other'] as const;
type ReasonOption = (typeof REASON_OPTIONS)[number];

interface ReportEditorProps {
  reviewId: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSent: () => void;
}

/** Sends the key of a preset reason, or the user's own text for "other". */
export function ReportEditor({ reviewId, onDirtyChange, onSent }: ReportEditorProps): ReactElement {
  const { t } = useTranslation();
  const [selectedOption, setSelectedOption] = useState<ReasonOption | null>(null);
  const [reportReview, { error, isLoading }] = useReportReviewMutation();

  const isOtherSelected = selectedOption === 'other';

  async function sendReport(reason: string): Promise<undefined> {
    const { data: report } = await reportReview({ id: reviewId, reportReviewDto: { reason } });
    if (!report) return;

    showToast({ message: t('reviews.report.sent'), tone: 'success' });
    onSent();
  }

  const otherReasonForm = useSingleFieldForm({
    model: ReasonForm,
    name: 'reason',
    onSubmit: sendReport,
  });

  function changeOtherReason(reason: string): void {
    otherReasonForm.setValue(reason);
    onDirtyChange(reason !== '');
  }

  function submitReport(): void {
    if (isOtherSelected) otherReasonForm.submitForm();
    else if (selectedOption) void sendReport(selectedOption);
  }

  return (
    <>
      {/* The text field replaces the options, so that it fits above the keyboard. */}
      {isOtherSelected ? (
        <>
          <ListRow
            title={t('reviews.report.reasons.other')}
            trailing={
              <TextButton
                label={t('reviews.report.changeReason')}
                onPress={() => setSelectedOption(null)}
              />
            }
          />
          <TextField
            label={t('reviews.report.details')}
            value={otherReasonForm.value}
            error={otherReasonForm.errorMessage}
            characterLimit={LIMITS.reasonLength}
            onChangeText={changeOtherReason}
            autoFocus
            multiline
          />
        </>
      ) : (
        <>
          <Text color="textSecondary">{t('reviews.report.message')}</Text>
          <View role="radiogroup">
            {REASON_OPTIONS.map((option) => (
              <ListRow
                key={option}
                role="radio"
                aria-checked={option === selectedOption}
                title={t(`reviews.report.reasons.${option}`)}
                trailing={<Checkmark isChecked={option === selectedOption} />}
                onPress={() => setSelectedOption(option)}
              />
            ))}
          </View>
        </>
      )}
      {error && (
        <Banner tone="critical" icon="alert-circle-outline" message={getErrorMessage(error, t)} />
      )}
      <Button
        label={t('reviews.report.submit')}
        disabled={selectedOption === null}
        isLoading={isLoading}
        onPress={submitReport}
      />
    </>
  );
}
