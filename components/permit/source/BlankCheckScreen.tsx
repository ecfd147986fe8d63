import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getJobHref } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { showUndoToast } from '@/components/ui/undoToast';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import { getBarePdfPath, getJobFormDirectory } from '@/lib/formFill/formFiles';
import {
  getRememberedDirectory,
  getRememberedForm,
  getRememberedFormPreference,
} from '@/lib/formFill/rememberedForm';
import { copyRememberedForm, rememberForm, setCityFormSelected } from '@/lib/jobs/forms';
import type { Job } from '@/lib/model/job';
import { getCityForm } from '@/lib/permit/formSelection';
import { useServices } from '@/lib/services/context';
import { setPreference } from '@/lib/storage/preferences';

import { forgetFormWithUndo, STORAGE_FAILURE } from './useCityFormActions';

const MAX_FONT_SCALE = 1.4;

/**
 * Shows the pages that later jobs would get, and asks whether they are blank: those of the job's
 * form, or with the route's `source=saved`, those of a form that was remembered without asking.
 */
export function BlankCheckScreen({ job }: { job: Job }): ReactElement {
  const { files, PdfViewer } = useServices();
  const isSaved = useLocalSearchParams<{ source?: string }>().source === 'saved';
  const cityId = job.property.city?.id ?? '';
  const [remembered] = useState(() => getRememberedForm(cityId));
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const { pendingName, failure, runAction } = useAction({ confirm: STORAGE_FAILURE });
  const form = isSaved ? remembered?.form : getCityForm(job);
  const path =
    form &&
    getBarePdfPath(isSaved ? getRememberedDirectory(form) : getJobFormDirectory(job.id, form));
  const header = <ScreenHeader title="Is this form blank?" />;

  if (!form || !path || !files.hasFile(path) || hasViewerFailed) {
    return (
      <Screen header={header}>
        <EmptyState icon={FileX} title="The form can’t be shown" message="Choose its PDF again.">
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }

  const preference = getRememberedFormPreference(cityId);
  const confirmSavedForm = async (): Promise<void> => {
    setPreference(preference, { form, isConfirmedBlank: true });
    await copyRememberedForm(job.id, cityId, files);
    setCityFormSelected(job.id, true);
    router.replace(getJobHref(job.id, 'form'));
  };
  const saveJobForm = async (): Promise<void> => {
    await rememberForm(job.id, form, files);
    navigateBack();
    showUndoToast(remembered ? 'Replaced your saved form' : 'Saved for your next jobs', () =>
      setPreference(preference, remembered),
    );
  };
  const rejectForm = (): void => {
    navigateBack();
    if (isSaved) forgetFormWithUndo(cityId);
    else showToast('Not saved. It stays with this job only.');
  };

  const footer = (
    <>
      <FailureNotice failure={failure} />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Any name or signature on these pages would print on other jobs.
      </Text>
      <Row gap="sm" isWrapping>
        <Button
          label="It has writing"
          variant="secondary"
          maxFontScale={MAX_FONT_SCALE}
          style={styles.action}
          onPress={rejectForm}
        />
        <Button
          label="It’s blank"
          maxFontScale={MAX_FONT_SCALE}
          isBusy={pendingName !== undefined}
          style={styles.action}
          onPress={() => runAction('confirm', isSaved ? confirmSavedForm : saveJobForm)}
        />
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <Column isFlexible>
        <PdfViewer uri={files.getUri(path)} onError={() => setHasViewerFailed(true)} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
