import { LoadPlaceholder, type LoadPlaceholderProps } from './LoadPlaceholder';
import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';
import { BackBar } from './TitleBar';

/** A pushed screen whose record is still loading or could not be loaded. */
export function PendingScreen({ title, ...placeholderProps }: LoadPlaceholderProps & { title?: string }) {
  return (
    <ScreenFrame>
      <BackBar title={title} />
      <ScrollContent>
        <LoadPlaceholder {...placeholderProps} />
      </ScrollContent>
    </ScreenFrame>
  );
}
