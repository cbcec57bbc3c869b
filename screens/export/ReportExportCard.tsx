import { useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Button } from '@/components/primitives/Button';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useColors } from '@/hooks/useColors';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useValuation } from '@/hooks/useValuation';
import { selectUnsoldCopies } from '@/redux/selectors/records';
import type { Copy } from '@/types/records';
import { toIsoDate } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

import { buildReportHtml } from './buildReportHtml';
import { ExportCard } from './ExportCard';
import { useCoverPhotoLoader } from './useCoverPhotoLoader';

const TYPE_ORDER = { set: 0, minifig: 1, part: 2 };
const NAME_COLLATOR = new Intl.Collator();

function compareCopies({ item: first }: Copy, { item: second }: Copy): number {
  return (
    TYPE_ORDER[first.type] - TYPE_ORDER[second.type] ||
    NAME_COLLATOR.compare(first.name, second.name)
  );
}

export function ReportExportCard() {
  const { printer, shareSheet, clock } = useServices();
  const { user } = useSession();
  const unsoldCopies = useAppSelector(selectUnsoldCopies);
  const { valuation, isLoading: isValuationLoading } = useValuation();
  const { findColor } = useColors();
  const loadCoverPhotos = useCoverPhotoLoader();
  const [includesPhotos, setIncludesPhotos] = useState(true);
  /** Null while no report is being made. */
  const [progressFraction, setProgressFraction] = useState<number | null>(null);
  const [omittedPhotoCount, setOmittedPhotoCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function shareReport() {
    setErrorMessage(null);
    setProgressFraction(0);
    try {
      const copies = [...unsoldCopies].sort(compareCopies);
      const photos = await loadCoverPhotos(includesPhotos ? copies : [], setProgressFraction);
      setOmittedPhotoCount(photos.omittedPhotoCount);
      const createdAtMs = clock.getCurrentTime();
      const html = buildReportHtml({
        ownerName: user?.displayName ?? '',
        createdAtMs,
        copies,
        valuation,
        coverPhotos: photos.coverPhotos,
        getColorName: (colorId) => findColor(colorId)?.name,
      });
      const uri = await printer.printToPdf(
        html,
        `studshelf-inventory-${toIsoDate(createdAtMs)}.pdf`,
      );
      await shareSheet.shareFile({
        uri,
        mimeType: 'application/pdf',
        title: 'Collection inventory',
      });
    } catch {
      setErrorMessage('Couldn’t make the report. Try again, or try without photos.');
    }
    setProgressFraction(null);
  }

  return (
    <ExportCard
      icon="shield-checkmark-outline"
      title="Inventory report"
      detail={`PDF · ${formatCount(unsoldCopies.length, 'copy', 'copies')}`}
      description="For your insurer: each copy you still own, with its condition, location, notes, price paid and value range."
      errorMessage={errorMessage}
    >
      <SwitchRow label="Include cover photos" value={includesPhotos} onChange={setIncludesPhotos} />
      {omittedPhotoCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(omittedPhotoCount, 'photo')} couldn’t be included in the report`}
        />
      )}
      {progressFraction !== null && (
        <ProgressBar label="Adding photos" fraction={progressFraction} />
      )}
      <Button
        label="Create PDF"
        icon="share-outline"
        isDisabled={unsoldCopies.length === 0}
        isLoading={progressFraction !== null || isValuationLoading}
        onPress={shareReport}
      />
    </ExportCard>
  );
}
