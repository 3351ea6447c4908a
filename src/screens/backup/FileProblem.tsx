import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { describeRejection } from './describeRejection';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { FileRejection } from './useImportFile';

export function FileProblem({ problem }: { problem: FileRejection }) {
  const { t } = useTranslation();
  const message = describeRejection(problem, t);
  useAnnouncement(message);
  return (
    <>
      <EmptyState
        icon={FileX}
        title={t('backup.problems.title')}
        message={message}
      />
      <Banner icon={ShieldCheck} message={t('backup.import.unchanged')} />
    </>
  );
}
