import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import pluralize from 'pluralize';
import { useState } from 'react';
import { exportEverything, type Omission } from '../../account';
import { SettingsGroup, SettingsItem, useAsyncAction, useFilePicker, useToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { OmissionSheet } from './OmissionSheet';

const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed'];

export function ExportSection() {
  const services = useServices();
  const { showToast } = useToast();
  const { pickDocuments } = useFilePicker();
  const [percentage, setPercentage] = useState(0);
  const [report, setReport] = useState({ isVisible: false, summary: '', omissions: [] as Omission[] });
  const showProgress = (fraction: number) => setPercentage(Math.floor(fraction * 100));

  const [startExport, isExporting] = useAsyncAction(async () => {
    showProgress(0);
    const omissions = await exportEverything(services, showProgress);
    setReport({ isVisible: omissions.length > 0, summary: 'Everything else is in the export.', omissions });
  });

  const [startImport, isImporting] = useAsyncAction(async () => {
    showProgress(0);
    const parts = await pickDocuments({ mimeTypes: ZIP_MIME_TYPES, allowsMultiple: true });
    if (parts.length === 0) return;
    const { restoreExport } = await import('../../restore');
    const { addedCount, omissions } = await restoreExport(services, parts, showProgress);
    const summary =
      addedCount > 0 ? `Imported ${pluralize('item', addedCount, true)}` : 'Nothing new to import';
    if (omissions.length === 0) showToast(summary);
    else setReport({ isVisible: true, summary: `${summary}.`, omissions });
  });

  return (
    <>
      <SettingsGroup title="Export and import">
        <SettingsItem
          icon={Download}
          title="Export everything"
          description={
            isExporting ? `Preparing… ${percentage}%` : 'Notes, audio, clients and products as a zip'
          }
          busy={isExporting}
          disabled={isImporting}
          chevron={false}
          onPress={startExport}
        />
        <SettingsItem
          icon={ArchiveRestore}
          title="Restore an export"
          description={isImporting ? `Importing… ${percentage}%` : "Adds what's missing, replaces nothing"}
          busy={isImporting}
          disabled={isExporting}
          chevron={false}
          onPress={startImport}
        />
      </SettingsGroup>
      <OmissionSheet {...report} onClose={() => setReport({ ...report, isVisible: false })} />
    </>
  );
}
