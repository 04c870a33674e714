import { DAY_MS } from '@gwiji/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createSubmittedExpert, createVerifiedExpert } from '../../../test/support/experts';
import { createTestServices, listDocuments } from '../../../test/support/testServices';
import { createPayoutMethod } from '../../../test/support/wallet';
import { deleteAccount } from '../accounts/deleteAccount';
import { deletePayoutMethod, renamePayoutMethod } from './payoutMethods';

let services;
let expertId;

beforeEach(async () => {
  services = createTestServices();
  expertId = await createVerifiedExpert(services);
});

const saveAccount = (overrides) => createPayoutMethod(services, expertId, overrides);
const listMethods = () => listDocuments(services, 'payoutMethods');

describe('savePayoutMethod', () => {
  it("stores a mask and the holder's name", async () => {
    await saveAccount({ label: 'Personal' });

    expect(await listMethods()).toMatchObject([
      { network: 'mpesa', maskedAccount: '••• 456', holderName: 'AMINA MWAKYUSA', label: 'Personal' },
    ]);
  });

  it('stores the card number in no collection', async () => {
    await saveAccount({ kind: 'card', network: null, accountNumber: '4111111111111111' });

    const collections = await services.firestore.listCollections();
    const documents = await Promise.all(collections.map(({ path }) => listDocuments(services, path)));
    expect(JSON.stringify(documents)).not.toContain('4111111111111111');
  });

  it('keeps one method when an account is saved twice', async () => {
    await saveAccount({ label: 'Personal' });

    await saveAccount();

    expect(await listMethods()).toMatchObject([{ label: 'Personal' }]);
  });

  it('sends a notice to the sign-in contact', async () => {
    await saveAccount();

    expect(services.emailSender.messages).toMatchObject([
      { text: expect.stringContaining('M-Pesa ending in 456') },
    ]);
  });

  it('succeeds when the notice cannot be sent', async () => {
    vi.spyOn(services.emailSender, 'send').mockRejectedValue(new Error('SMTP unavailable'));

    await saveAccount();

    expect(await listMethods()).toHaveLength(1);
  });

  it.each([
    ['+255754123404', 'destinationNotFound'],
    ['+255754123503', 'destinationLookupFailed'],
  ])('refuses %s with %s', async (accountNumber, errorCode) => {
    await expect(saveAccount({ accountNumber })).rejects.toMatchObject({ errorCode });
  });

  it('stores nothing for an account that is deleted during the lookup', async () => {
    vi.spyOn(services.paymentsGateway, 'registerDestination').mockImplementationOnce(async () => {
      await deleteAccount(services, expertId, { expectedForfeitedTzs: 0 });
      return { state: 'registered', token: 'token', holderName: 'AMINA MWAKYUSA' };
    });

    await expect(saveAccount()).rejects.toMatchObject({ errorCode: 'notFound' });

    expect(await listMethods()).toEqual([]);
  });

  it('refuses an expert who was never verified', async () => {
    expertId = await createSubmittedExpert(services);

    await expect(saveAccount()).rejects.toMatchObject({ errorCode: 'payoutNeedsVerification' });
  });

  it('refuses the eleventh lookup of a day, counting failed ones', async () => {
    for (let index = 0; index < 10; index++) {
      await expect(saveAccount({ accountNumber: '+255754123404' })).rejects.toThrow('found no');
    }

    await expect(saveAccount()).rejects.toMatchObject({ errorCode: 'tooManyDestinationLookups' });
  });

  it('refuses an eleventh method on the next day', async () => {
    for (let index = 0; index < 10; index++) await saveAccount({ accountNumber: `+25575412300${index}` });
    services.clock.advanceTime(DAY_MS);

    await expect(saveAccount()).rejects.toMatchObject({ errorCode: 'tooManyPayoutMethods' });
  });
});

describe('renamePayoutMethod', () => {
  it('changes the label', async () => {
    await renamePayoutMethod(services, expertId, { payoutMethodId: await saveAccount(), label: 'Work' });

    expect(await listMethods()).toMatchObject([{ label: 'Work' }]);
  });

  it("refuses another expert's method", async () => {
    const request = { payoutMethodId: await saveAccount(), label: 'Work' };

    await expect(renamePayoutMethod(services, 'other', request)).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });
});

describe('deletePayoutMethod', () => {
  it('deletes the method and its token', async () => {
    await deletePayoutMethod(services, expertId, { payoutMethodId: await saveAccount() });

    expect([await listMethods(), await listDocuments(services, 'payoutTokens')]).toEqual([[], []]);
  });

  it("refuses another expert's method", async () => {
    const request = { payoutMethodId: await saveAccount() };

    await expect(deletePayoutMethod(services, 'other', request)).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });
});
