import { defineSecret, defineString } from 'firebase-functions/params';
import { JWT } from 'google-auth-library';
import * as z from 'zod';
import { readAppleReceipt } from './receipts/readAppleReceipt';
import { readGoogleReceipt } from './receipts/readGoogleReceipt';
import type { ReceiptReader } from './receipts/receiptReader';

const appId = defineString('APP_ID', {
  default: 'app.tsumoru',
  description: 'The iOS bundle id and Android package name.',
});
const appStoreBaseUrls = defineString('APP_STORE_BASE_URLS', {
  // App Review and TestFlight make their purchases in the sandbox.
  default: 'https://api.storekit.apple.com,https://api.storekit-sandbox.apple.com',
  description: 'Comma-separated App Store Server API URLs, in lookup order.',
});
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID');
const appStoreKeyId = defineString('APP_STORE_KEY_ID');
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const playBaseUrl = defineString('PLAY_BASE_URL', {
  default: 'https://androidpublisher.googleapis.com',
});
const playServiceAccount = defineSecret('PLAY_SERVICE_ACCOUNT');

export const STORE_SECRETS = [appStorePrivateKey, playServiceAccount];

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

/** Caches its access token. Created on first use, as secrets are unavailable at deploy time. */
let playAuthClient: JWT | undefined;

function createPlayAuthClient(): JWT {
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(playServiceAccount.value()));
  return new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
  });
}

async function fetchPlayAccessToken(): Promise<string> {
  playAuthClient ??= createPlayAuthClient();
  const { token } = await playAuthClient.getAccessToken();
  if (!token) throw new Error('Google issued no access token for PLAY_SERVICE_ACCOUNT.');
  return token;
}

export const readStoreReceipt: ReceiptReader = async (receipt) => {
  if (receipt.store === 'apple') {
    const appStoreConfig = {
      baseUrls: appStoreBaseUrls.value().split(','),
      bundleId: appId.value(),
      issuerId: appStoreIssuerId.value(),
      keyId: appStoreKeyId.value(),
      privateKey: appStorePrivateKey.value(),
    };
    return readAppleReceipt(appStoreConfig, receipt);
  }
  const playConfig = {
    baseUrl: playBaseUrl.value(),
    packageName: appId.value(),
    fetchAccessToken: fetchPlayAccessToken,
  };
  return readGoogleReceipt(playConfig, receipt);
};
