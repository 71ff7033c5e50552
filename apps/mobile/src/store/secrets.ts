import type { KeyValueStorage } from '../services/keyValueStorage';
import { readDocument, writeDocument } from './documents';
import { SECRETS_KEY } from './storageKeys';

export type Secrets = Readonly<{
  travelerCode: string | null;
  token: string | null;
  recoveryCode: string | null;
  /** The code that Begin displaced, kept for someone who tapped it by mistake after a reinstall. */
  previousRecoveryCode: string | null;
}>;

const NO_SECRETS: Secrets = {
  travelerCode: null,
  token: null,
  recoveryCode: null,
  previousRecoveryCode: null,
};

export async function readSecrets(secureStorage: KeyValueStorage): Promise<Secrets> {
  return (await readDocument<Secrets>(secureStorage, SECRETS_KEY)) ?? NO_SECRETS;
}

export async function updateSecrets(
  secureStorage: KeyValueStorage,
  changes: Partial<Secrets>,
): Promise<void> {
  const secrets = await readSecrets(secureStorage);
  await writeDocument(secureStorage, SECRETS_KEY, { ...secrets, ...changes });
}
