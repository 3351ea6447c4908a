import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { DateOrder } from '../../domain/import';
import { useLocalization } from '../../hooks/useLocalization';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DateAmbiguity } from './useImportFile';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

interface DateOrderQuestionProps {
  ambiguity: DateAmbiguity;
  onAnswer(dateOrder: DateOrder): void;
}

export function DateOrderQuestion({
  ambiguity,
  onAnswer,
}: DateOrderQuestionProps) {
  const { t, formatDate } = useLocalization();
  const question = t('backup.dateOrder.title', { value: ambiguity.value });
  useAnnouncement(question);
  return (
    <>
      <EmptyState
        icon={CalendarDays}
        title={question}
        message={t('backup.dateOrder.message')}
      />
      <RowGroup>
        {DATE_ORDERS.map(order => (
          <LinkRow
            key={order}
            label={formatDate(ambiguity[`${order}Date`], 'longDate')}
            value={t(`backup.dateOrder.${order}`)}
            onPress={() => onAnswer(order)}
          />
        ))}
      </RowGroup>
    </>
  );
}
