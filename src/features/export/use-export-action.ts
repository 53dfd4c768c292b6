import Download from 'lucide-react-native/icons/download';
import type { SheetAction } from '@/components/ActionSheet';
import { useShowError } from '@/components/Toast';
import { useCommonTranslate } from '@/i18n/common';
import type { MiniAppManifest } from '../catalog/manifest';
import { useExportRecordsMutation } from './export-api';

export function useExportAction(miniApp: MiniAppManifest): SheetAction {
  const t = useCommonTranslate();
  const showError = useShowError();
  const [exportRecords] = useExportRecordsMutation();
  return {
    label: t('exportCsv'),
    icon: Download,
    onPress: () => exportRecords(miniApp.id).unwrap().catch(showError),
  };
}
