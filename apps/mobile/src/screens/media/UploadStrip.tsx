import { StagedList } from '../../components/media/StagedList';
import { Inline, Stack } from '../../components/ui/Layout';
import type { Uploads } from '../../hooks/media/use-uploads';
import { PickRoutes } from './PickRoutes';

/** The pickers and the picked files of a post, comment or coupon. */
export const UploadStrip = ({ uploads }: { uploads: Uploads }) => (
  <Stack gap="sm">
    <StagedList files={uploads.files} remove={uploads.remove} />
    <Inline wrap>
      <PickRoutes kinds={uploads.kinds} disabled={uploads.full} onPick={uploads.pick} />
    </Inline>
  </Stack>
);
