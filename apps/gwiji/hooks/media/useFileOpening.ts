import { DomainError } from '@gwiji/domain';
import { useServices } from '../app/useRuntime';
import { useAsyncAction } from '../common/useAsyncAction';

export function useFileOpening(contentType: string) {
  const { fileTransfer } = useServices();
  return useAsyncAction((uri: string) =>
    fileTransfer.openFile(uri, contentType).catch((error: unknown) => {
      throw new DomainError('fileNotOpened', `Opening a file of contentType ${contentType} failed: ${error}`);
    }),
  );
}
