import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { SavedReport } from '@/domain/report/saved';

export function kindOf({ kind, pdfPath }: Pick<SavedReport, 'kind' | 'pdfPath'>) {
  if (pdfPath !== null) return { name: 'PDF', icon: FileText };
  return kind === 'ai'
    ? { name: 'AI summary', icon: Sparkles }
    : { name: 'Short summary', icon: ClipboardList };
}
