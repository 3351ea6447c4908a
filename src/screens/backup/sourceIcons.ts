import Archive from 'lucide-react-native/icons/archive';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';

export const SOURCE_ICONS = {
  backup: Archive,
  clue: FileBraces,
  flo: FileBraces,
  drip: FileText,
  spreadsheet: Table,
};
