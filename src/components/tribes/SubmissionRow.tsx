import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { Submission } from '@/lib/api/schemas';
import { isolateText } from '@/lib/text/bidi';

import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

const STATUS_STYLES = {
  pending: { icon: Hourglass, tone: 'warning', color: 'warning' },
  approved: { icon: BadgeCheck, tone: 'accent', color: 'success' },
  rejected: { icon: CircleX, tone: 'danger', color: 'danger' },
} as const;

export function SubmissionRow({
  submission: { familyNames, date, city, status, rejectReason },
}: {
  submission: Submission;
}): ReactNode {
  const { t, formatFullDate, formatList } = useLocalizer();
  const { icon, tone, color } = STATUS_STYLES[status];
  const details = formatList([formatFullDate(date), isolateText(city)]);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={familyNames}
      subtitle={rejectReason ? `${details}\n${t('submissions.reason', { reason: rejectReason })}` : details}
      trailing={
        <AppText variant="captionStrong" color={color}>
          {t(`submissions.status.${status}`)}
        </AppText>
      }
    />
  );
}
