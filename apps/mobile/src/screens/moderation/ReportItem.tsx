import { moderationRoutes, type ReviewType } from '@kosher/types/moderation';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { useClient } from '../../hooks/client';

interface ReportItemProps {
  target: { targetType: ReviewType; targetId: string };
  onClose: () => void;
}

/** The report sheet, for anything that `POST /reports` takes. Mount it to open it. */
export function ReportItem({ target, onClose }: ReportItemProps) {
  const { api } = useClient();
  return (
    <ReportSheet
      open
      onClose={onClose}
      onSubmit={(reason) => api.call(moderationRoutes.report, { ...target, reason })}
    />
  );
}
