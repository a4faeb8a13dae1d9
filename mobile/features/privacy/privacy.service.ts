import { deleteMyAccount, eraseMyData } from '@belfry/core/privacy/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { forgetHandedOver } from '@/services/files/handOverFile';
import { eraseUnsent } from '@/services/outbox/outboxStore';
import { queryClient } from '@/services/queryClient';
import { forgetSession } from '@/services/session.service';
import { showDone, showFailure } from '@/services/toast';
import { resetSavedStores } from '@/store/savedStore';

/** Erasing is no way round a limit per device, and does not bring back the alerts that someone switched off. */
const KEPT = ['config', 'language', 'session', 'device', 'topics'];

// The server goes first: if it cannot be reached, the device still shows what is left to erase.
async function eraseEverywhere(): Promise<void> {
  await request(eraseMyData);
  await eraseUnsent();
  forgetHandedOver();
  void queryClient.resetQueries();
  await resetSavedStores(KEPT);
}

async function deleteAccount(): Promise<void> {
  await request(deleteMyAccount);
  forgetSession();
}

type Erasure = UseMutationResult<void, Error, void>;

const useAnnounced = (mutationFn: () => Promise<void>, done: string): Erasure =>
  useMutation({ mutationFn, onSuccess: () => showDone(done), onError: (error: Error) => showFailure(error) });

export const useErasure = (done: string): Erasure => useAnnounced(eraseEverywhere, done);

export const useAccountDeletion = (done: string): Erasure => useAnnounced(deleteAccount, done);
