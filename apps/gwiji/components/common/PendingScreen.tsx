import type { LoadState } from '../../hooks/common/useLiveList';
import { LoadPlaceholder } from './LoadPlaceholder';
import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';
import { BackBar } from './TitleBar';

/** A pushed screen whose record is still loading or could not be loaded. */
export function PendingScreen({ title, loadState }: { title?: string; loadState: LoadState }) {
  return (
    <ScreenFrame>
      <BackBar title={title} />
      <ScrollContent>
        <LoadPlaceholder loadState={loadState} />
      </ScrollContent>
    </ScreenFrame>
  );
}
