import { useState } from 'react';
import { getCloudErrorCode, type AccountService, type CloudErrorCode } from '../../services/cloud';
import { useServices } from '../../services/ServicesContext';

/** Tracks the progress and the error of one account request at a time. */
export function useAccountRequest() {
  const { cloud } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<CloudErrorCode>();

  async function runRequest(request: (service: AccountService) => Promise<void>): Promise<void> {
    if (!cloud || isBusy) return;
    setIsBusy(true);
    setErrorCode(undefined);
    await request(cloud.account).catch((error) => setErrorCode(getCloudErrorCode(error)));
    setIsBusy(false);
  }

  return { isBusy, errorCode, runRequest, clearError: () => setErrorCode(undefined) };
}
