import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestServices, getDocument } from '../../../test/support/testServices';
import { syncDerivedFields } from './syncDerivedFields';

let services;
let reference;

beforeEach(() => {
  services = createTestServices();
  reference = services.firestore.doc('notes/note');
});

const calculateLength = async (_context, { text }) => ({ length: text.length });

describe('syncDerivedFields', () => {
  it('completes 20 concurrent calls on one document', async () => {
    await reference.set({ text: 'Habari' });

    await Promise.all(
      Array.from({ length: 20 }, () => syncDerivedFields(services, reference, calculateLength)),
    );

    expect((await getDocument(services, reference.path)).length).toBe(6);
  });

  it('calculates again when the document changes after it was read', async () => {
    await reference.set({ text: 'Habari' });
    const calculateFields = vi.fn(calculateLength).mockImplementationOnce(async (context, note) => {
      await reference.update({ text: 'Habari yako' });
      return calculateLength(context, note);
    });

    await syncDerivedFields(services, reference, calculateFields);

    expect((await getDocument(services, reference.path)).length).toBe(11);
  });

  it('succeeds for a missing document, so its trigger is not retried', async () => {
    await syncDerivedFields(services, reference, calculateLength);

    expect(await getDocument(services, reference.path)).toBeNull();
  });
});
