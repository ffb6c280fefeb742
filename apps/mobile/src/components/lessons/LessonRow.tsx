import type { LessonSummary } from '@kosher/types/lessons';
import { runningTime } from '../../i18n/format';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

const ICONS = {
  audio: 'headset-outline',
  video: 'videocam-outline',
  pdf: 'document-outline',
  text: 'book-outline',
} as const;

export const lessonDetails = ({ speaker, series, topic, durationSec }: LessonSummary) =>
  [speaker, series, topic, durationSec && runningTime(durationSec)].filter(Boolean).join(' · ');

export const LessonRow = ({ lesson, onPress }: { lesson: LessonSummary; onPress: () => void }) => (
  <Card flush>
    <Row icon={ICONS[lesson.mediaType]} label={lesson.title} detail={lessonDetails(lesson)} onPress={onPress} />
  </Card>
);
